/** A mutation sends only the edited fields, so that another phone's edit of the others survives. */
export function getChangedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => value !== before[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
