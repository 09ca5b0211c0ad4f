export const TEMPLATE_PLACEHOLDERS = [
  'customer',
  'order_no',
  'lines',
  'total',
  'paid',
  'balance',
  'status',
  'due_date',
  'branch',
  'tracking_link',
] as const;
export type TemplatePlaceholder = (typeof TEMPLATE_PLACEHOLDERS)[number];

/**
 * Replaces placeholders in one pass, so braces inside a value stay as they are.
 * A placeholder without a value is left as typed.
 */
export function renderMessageTemplate(
  body: string,
  values: Partial<Record<TemplatePlaceholder, string>>,
): string {
  const valuesByName = new Map(Object.entries(values));
  return body.replace(
    /\{(\w+)\}/g,
    (placeholder, name: string) => valuesByName.get(name) ?? placeholder,
  );
}
