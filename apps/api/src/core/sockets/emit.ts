import { SERVER_EVENTS, type ServerEventName, type ServerPayloads } from "@rtgo/shared";

/** A socket, a room, or the whole server. */
export interface Receiver {
  emit(event: never, ...payload: never): unknown;
}

/** Parsing drops every field that the event does not name, so none leaks by accident. */
export function emitTo<Name extends ServerEventName>(
  receiver: Receiver,
  event: Name,
  payload: ServerPayloads[Name],
) {
  const parsed = SERVER_EVENTS[event].payload.parse(payload);
  (receiver as { emit(event: string, payload: unknown): unknown }).emit(event, parsed);
}
