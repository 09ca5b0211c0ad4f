/** How often each event, fault and committed mutation type occurred. */
export class Tally {
  private readonly counts = new Map<string, number>();

  /** Each of `names` is listed even if it never occurs. */
  constructor(names: readonly string[]) {
    names.forEach(name => this.counts.set(name, 0));
  }

  add(name: string) {
    this.counts.set(name, (this.counts.get(name) ?? 0) + 1);
  }

  toString() {
    return Array.from(this.counts, entry => entry.join(' ')).join(', ');
  }
}
