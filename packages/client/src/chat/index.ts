export { hasOlder } from "./history";
export type { OutgoingMessage, Recordings } from "./outgoing";
export { type ThreadId, threadOf } from "./threads";
