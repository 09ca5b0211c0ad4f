import {TEMPLATE_PLACEHOLDERS} from './template';

/** Lists, once each, the text in braces that a message would keep as typed. */
export function findUnknownPlaceholders(body: string): string[] {
  const knownPlaceholders = TEMPLATE_PLACEHOLDERS.map(name => `{${name}}`);
  return [...new Set(body.match(/\{[^{}\n]+\}/g))].filter(
    placeholder => !knownPlaceholders.includes(placeholder),
  );
}
