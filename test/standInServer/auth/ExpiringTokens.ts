/** A map whose entries expire on the server's clock. */
export class ExpiringTokens<Value> {
  private readonly entries = new Map<string, { value: Value; expiryMs: number }>();

  constructor(private readonly getNowMs: () => number) {}

  set(token: string, value: Value, lifetimeMs: number): void {
    this.deleteExpired();
    this.entries.set(token, { value, expiryMs: this.getNowMs() + lifetimeMs });
  }

  get(token: string): Value | undefined {
    this.deleteExpired();
    return this.entries.get(token)?.value;
  }

  getAll(): Value[] {
    this.deleteExpired();
    return [...this.entries.values()].map(entry => entry.value);
  }

  clear(): void {
    this.entries.clear();
  }

  private deleteExpired(): void {
    const nowMs = this.getNowMs();
    for (const [token, entry] of this.entries) {
      if (entry.expiryMs <= nowMs) {
        this.entries.delete(token);
      }
    }
  }
}
