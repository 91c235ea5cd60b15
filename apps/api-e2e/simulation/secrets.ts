import { type Clock, decodePositionFrame, type Position, type UserId } from "@rtgo/shared";
import type { Crossing } from "@rtgo/testing";

type Cause = "unpaid" | "removed";

interface Secret {
  text: string;
  madeAt: number;
  author: UserId;
  /** For a private message. */
  recipient?: UserId;
}

function timesHeard({ name, body, isAnswer }: Crossing): number[] {
  if (name === "position" && !isAnswer) {
    return decodePositionFrame(JSON.parse(body)).positions.map(({ heardAt }) => heardAt);
  }
  if (!body.includes('"heardAt"')) return [];
  const { positions, items } = JSON.parse(body);
  return (positions ?? items).map(({ heardAt }: Position) => Date.parse(heardAt));
}

/**
 * Watches what the server sends. A leak is anything made after its receiver lost access, so what
 * was already on its way at that moment doesn't count.
 */
export function createSecrets(clock: Clock) {
  const secrets: Secret[] = [];
  const shutOutSince = new Map<string, number>();
  const leaks: string[] = [];
  const since = (userId: UserId, cause: Cause) => shutOutSince.get(userId + cause) ?? Infinity;

  return {
    leaks,
    add: (secret: Omit<Secret, "madeAt">) => secrets.push({ ...secret, madeAt: clock.now() }),
    shutOut: (userId: UserId, cause: Cause, at = clock.now()) =>
      shutOutSince.set(userId + cause, Math.min(at, since(userId, cause))),
    letIn: (userId: UserId, cause: Cause) => shutOutSince.delete(userId + cause),

    inspect(userId: UserId, crossing: Crossing) {
      const lostAt = Math.min(since(userId, "unpaid"), since(userId, "removed"));
      const leaked = secrets.some(
        ({ text, madeAt, author, recipient = userId }) =>
          author !== userId &&
          crossing.body.includes(text) &&
          (recipient !== userId || madeAt > lostAt),
      );
      if (leaked || timesHeard(crossing).some((heardAt) => heardAt > lostAt)) {
        leaks.push(`${userId} got ${crossing.name}: ${crossing.body}`);
      }
    },
  };
}
