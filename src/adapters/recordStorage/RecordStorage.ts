/** Synchronous key-value storage. A write is durable on return, or it throws. */
export interface RecordStorage {
  getItem(key: string): string | undefined;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getAllKeys(): string[];
}
