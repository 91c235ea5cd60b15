import { type ChatMessage, chatSendSchema, invalidInput, Refusal, toIso } from "@rtgo/shared";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { AccountScope } from "../account/scope";
import {
  type OutgoingMessage,
  outgoingSchema,
  type Recordings,
  textSchema,
  voiceSchema,
} from "./outgoing";

type Payload = OutgoingMessage["payload"];

const VOICE_RETRIES = 3;

function toWire(clientId: string, payload: Payload) {
  const { gameId, thread } = payload;
  const content =
    payload.kind === "text"
      ? { text: payload.text }
      : { audioKey: payload.audioKey, durationS: payload.durationS };
  const address =
    thread === "public"
      ? { channel: "public" as const }
      : { channel: "private" as const, recipientId: thread };
  return { gameId, clientId, kind: payload.kind, ...address, ...content };
}

/** Sends text and voice through the outbox, and keeps what it refuses until the user decides. */
export function createSender(
  scope: AccountScope,
  recordings: Recordings | undefined,
  onSent: (message: ChatMessage) => void,
) {
  const { api, connection, device, outbox } = scope;
  const refused = scope.keptStore("chat/refused", z.array(outgoingSchema), []);

  async function deliver({ clientId, payload, queuedAt }: OutgoingMessage) {
    const sent = { ...toWire(clientId, payload), writtenAt: toIso(queuedAt) };
    const { message } = await connection.deliver("chat:send", sent);
    onSent(message);
  }

  function keep({ clientId, queuedAt, payload }: OutgoingMessage, { body }: Refusal) {
    refused.setState(
      (kept) => [
        ...kept,
        { clientId, queuedAt, payload, failure: body.code, failureReason: body.reason },
      ],
      true,
    );
  }

  const texts = outbox.register({
    name: "chat:text",
    schema: textSchema,
    send: deliver,
    onRefused: keep,
  });

  // A lane of its own, so that a slow upload holds up no text and no position.
  const voices = outbox.register<z.infer<typeof voiceSchema>>({
    name: "chat:voice",
    schema: voiceSchema,
    maxTries: 1 + VOICE_RETRIES,
    async send(item) {
      let { payload } = item;
      if (!payload.audioKey) {
        if (!recordings) throw new Refusal("not_found", "This client holds no recordings");
        const { key } = await api.uploadMedia({ file: await recordings.open(payload.recording) });
        payload = { ...payload, audioKey: key };
        await voices.update(item.clientId, payload);
      }
      await deliver({ ...item, payload });
    },
    onRefused: keep,
  });

  const collect = (): readonly OutgoingMessage[] => {
    const all = [...refused.getState(), ...texts.waiting.getState(), ...voices.waiting.getState()];
    // An item is in two places for a moment as it moves between the outbox and the refused.
    const once = new Map(all.map((item) => [item.clientId, { ...item }]));
    return [...once.values()].sort((a, b) => a.queuedAt - b.queuedAt).reverse();
  };
  /** Waiting and refused messages of every game, newest first. */
  const outgoing = createStore(collect);
  for (const source of [refused, texts.waiting, voices.waiting]) {
    source.subscribe(() => outgoing.setState(collect(), true));
  }

  const find = (clientId: string) => outgoing.getState().find((item) => item.clientId === clientId);
  const unkeep = (clientId: string) =>
    refused.setState((kept) => kept.filter((item) => item.clientId !== clientId), true);

  const queue = (payload: Payload, clientId: string) =>
    payload.kind === "text" ? texts.add(payload, clientId) : voices.add(payload, clientId);

  return {
    outgoing,

    /** Settles once stored. Throws `invalid_input` at once for what the server would refuse. */
    async send(payload: Payload) {
      const clientId = device.newId();
      const sample = payload.kind === "voice" ? { ...payload, audioKey: "later" } : payload;
      const { error } = chatSendSchema.safeParse(toWire(clientId, sample));
      if (error) throw invalidInput(error);
      await queue(payload, clientId);
    },

    /** Under the same `clientId`, in case the message did arrive. */
    async retry(clientId: string) {
      const item = find(clientId);
      if (!item?.failure) return;
      const { payload } = item;
      // The server clears out uploads that no message has claimed.
      const again = payload.kind === "voice" ? { ...payload, audioKey: undefined } : payload;
      const queued = queue(again, clientId);
      unkeep(clientId);
      await queued;
    },

    /** Lets go of a message that the server turned out to have, or that the user gave up. */
    discard(clientId: string) {
      const item = find(clientId);
      if (!item) return;
      unkeep(clientId);
      for (const each of [texts, voices]) each.discard((queued) => queued.clientId === clientId);
      if (item.payload.kind === "voice") {
        recordings?.remove(item.payload.recording).catch(scope.report);
      }
    },
  };
}
