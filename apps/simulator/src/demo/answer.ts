import type { Account } from "@rtgo/client";
import type { Answer, Invitation } from "@rtgo/shared";

export const answer = ({ api, device }: Account, { id, version }: Invitation, reply: Answer) =>
  api.answerInvitation({
    params: { id },
    body: { answer: reply, version, clientId: device.newId() },
  });
