import pLimit from "p-limit";

declare module "../../core/context" {
  interface Context {
    passwords: Passwords;
  }
}

/** OWASP's Argon2id setting: 19 MiB for each hash being worked out. */
const COST = { memoryCost: 19_456, timeCost: 2 };
const HASHES_AT_ONCE = 4;

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long without a hash as with one, so that timing shows nobody's account. */
  matches(password: string, hash: string | undefined): Promise<boolean>;
}

// Keyboards differ in whether "é" is one code point or two.
const normal = (password: string) => password.normalize("NFKC");

/** Callers take turns, so that a whole venue signing in needs no more memory than four people. */
export function createPasswords(cost = COST): Passwords {
  const inTurn = pLimit(HASHES_AT_ONCE);
  const hash = (password: string) =>
    inTurn(() => Bun.password.hash(normal(password), { algorithm: "argon2id", ...cost }));
  return {
    hash,
    matches: (password, known) =>
      known
        ? inTurn(() => Bun.password.verify(normal(password), known))
        : hash(password).then(() => false),
  };
}
