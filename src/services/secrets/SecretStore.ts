/** Holds passwords, by the id of the server or media centre that they belong to. */
export interface SecretStore {
  /** Returns an empty string when there is none. */
  getPassword(ownerId: string): Promise<string>;
  /** An empty `password` removes the entry. */
  setPassword(ownerId: string, password: string): Promise<void>;
}
