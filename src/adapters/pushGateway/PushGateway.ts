/**
 * `changed`: the business's data changed, or may have while disconnected.
 * `unauthorized`: the server refused the token; the gateway stays idle until
 * the next `register`.
 */
export interface PushMessage {
  type: 'changed' | 'unauthorized';
}

export interface PushGateway {
  /** Replaces any earlier registration, and reconnects until `unregister`. */
  register(token: string, serverAddress: string): void;
  unregister(): void;
  /** Returns the function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
