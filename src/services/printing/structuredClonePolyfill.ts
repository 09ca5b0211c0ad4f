// The encoder clones its plain-data code page tables with structuredClone, which Hermes lacks.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, {
    structuredClone: (value: unknown): unknown =>
      JSON.parse(JSON.stringify(value)),
  });
}
