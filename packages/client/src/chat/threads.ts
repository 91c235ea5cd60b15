import type { ChatMessage, UserId } from "@rtgo/shared";

/** The public channel, or the other party of a private thread. */
export type ThreadId = "public" | UserId;

/** Each thread's messages, newest first. */
export type Threads = Partial<Record<ThreadId, readonly ChatMessage[]>>;

export function threadOf({ senderId, recipientId }: ChatMessage, me: UserId): ThreadId {
  if (recipientId === null) return "public";
  return senderId === me ? recipientId : senderId;
}

export const newestFirst = (a: ChatMessage, b: ChatMessage): number => b.seq - a.seq;

export const allMessages = (threads: Threads): ChatMessage[] =>
  Object.values(threads).flatMap((messages) => messages ?? []);

/** Takes messages in any order, any number of times. A thread that gains none stays the same array. */
export function withMessages(
  threads: Threads,
  arrived: readonly ChatMessage[],
  me: UserId,
): Threads {
  const byThread = new Map<ThreadId, Map<string, ChatMessage>>();
  for (const message of arrived) {
    const thread = threadOf(message, me);
    byThread.set(thread, (byThread.get(thread) ?? new Map()).set(message.id, message));
  }

  const merged = { ...threads };
  for (const [thread, fresh] of byThread) {
    const held = threads[thread] ?? [];
    for (const { id } of held) fresh.delete(id);
    if (fresh.size > 0) merged[thread] = [...fresh.values(), ...held].sort(newestFirst);
  }
  return merged;
}

/** What others added at the new end of any thread, oldest first. */
export function arrivalsBetween(before: Threads, after: Threads, me: UserId): ChatMessage[] {
  return (Object.keys(after) as ThreadId[])
    .filter((thread) => after[thread] !== before[thread])
    .flatMap((thread) => {
      const lastSeq = before[thread]?.[0]?.seq ?? 0;
      return after[thread]?.filter(({ seq, senderId }) => seq > lastSeq && senderId !== me) ?? [];
    })
    .sort((a, b) => a.seq - b.seq);
}

export function countUnread(
  messages: readonly ChatMessage[] | undefined,
  readSeq: number,
  me: UserId,
): number {
  let unread = 0;
  for (const { seq, senderId } of messages ?? []) {
    if (seq <= readSeq) break;
    if (senderId !== me) unread += 1;
  }
  return unread;
}
