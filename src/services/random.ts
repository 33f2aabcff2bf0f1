export interface Random {
  uuid(): string;
  /** 32 unguessable ASCII characters: the least for the server, and the most for an MMKV key. */
  secret(): string;
}
