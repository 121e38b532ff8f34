interface Issued {
  token: string;
  /** How long to use it for. */
  lifetimeMs: number;
}

/** A token that is issued once, however many ask together, and again when it is old or was refused. */
export function renewingToken(issue: () => Promise<Issued>) {
  let held: { token: string; until: number } | undefined;
  let issuing: Promise<string> | undefined;

  async function renew() {
    const { token, lifetimeMs } = await issue();
    held = { token, until: Date.now() + lifetimeMs };
    return token;
  }

  return {
    async get(): Promise<string> {
      if (held && held.until > Date.now()) return held.token;
      return (issuing ??= renew().finally(() => (issuing = undefined)));
    },
    discard(refused: string): void {
      if (held?.token === refused) held = undefined;
    },
  };
}
