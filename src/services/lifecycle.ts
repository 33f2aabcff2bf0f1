export interface Lifecycle {
  /** Reports the present state, then each change, until the returned function is called. */
  watch(listener: (foreground: boolean) => void): () => void;
}
