import { type Clock, SECOND } from "@rtgo/shared";

/** What one server sends the others. With no events it is a greeting or a heartbeat. */
export interface Letter {
  from: string;
  /** Counts from 1, and skips a number for whatever its sender did not send. */
  number: number;
  events?: string;
  leaving?: boolean;
}

interface Peer {
  next: number;
  /** When a letter was last opened in its turn. */
  heardAt: number;
  early: Map<number, Letter>;
  cancelGapWait?: () => void;
}

interface Callbacks {
  open(letter: Letter): void;
  met(): void;
  /** Letters from the last `forMs` may be lost. */
  missed(forMs: number): void;
}

/** A long letter travels through a table, and short ones overtake it. */
const GAP_WAIT_MS = 2 * SECOND;
const SILENT_MS = 15 * SECOND;

/** The other servers. Opens each one's letters in order, and says when some may be lost. */
export function createPeers(clock: Clock, on: Callbacks) {
  const peers = new Map<string, Peer>();

  function forget(id: string) {
    peers.get(id)?.cancelGapWait?.();
    peers.delete(id);
  }

  function openInTurn(peer: Peer) {
    for (let letter; (letter = peer.early.get(peer.next)); peer.next++) {
      peer.early.delete(peer.next);
      peer.heardAt = clock.elapsed();
      peer.cancelGapWait?.();
      peer.cancelGapWait = undefined;
      on.open(letter);
      if (letter.leaving) return forget(letter.from);
    }
    if (peer.early.size > 0) peer.cancelGapWait ??= clock.after(GAP_WAIT_MS, () => skipGap(peer));
  }

  function skipGap(peer: Peer) {
    on.missed(clock.elapsed() - peer.heardAt);
    peer.next = Math.min(...peer.early.keys());
    openInTurn(peer);
  }

  function meet({ from, number }: Letter): Peer {
    const peer = { next: number, heardAt: clock.elapsed(), early: new Map() };
    peers.set(from, peer);
    on.met();
    if (number > 1) on.missed(0);
    return peer;
  }

  return {
    any: () => peers.size > 0,
    receive(letter: Letter) {
      const peer = peers.get(letter.from) ?? meet(letter);
      if (letter.number < peer.next) return on.open(letter);
      peer.early.set(letter.number, letter);
      openInTurn(peer);
    },
    /** A server that was killed may have committed something that it never told of. */
    forgetSilent() {
      for (const [id, { heardAt }] of peers) {
        if (clock.elapsed() - heardAt < SILENT_MS) continue;
        forget(id);
        on.missed(clock.elapsed() - heardAt);
      }
    },
    forgetAll() {
      for (const id of peers.keys()) forget(id);
    },
  };
}
