export interface Network {
  /** Reports the present state, then each change, until the returned function is called. */
  watch(listener: (online: boolean) => void): () => void;
}
