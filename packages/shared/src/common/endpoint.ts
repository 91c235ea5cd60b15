import type { z } from "zod";

/** What a game must be for a gated call on it: ready to start, live, or started at some time. */
export type GameNeed = "start" | "live" | "history";

/**
 * Who may make a call. The server enforces it before the handler runs.
 * - `open`: anyone.
 * - `operator`: the holder of the server's secret.
 * - `free`: any signed-in user.
 * - `gated:account`: a user with an entitlement.
 * - `gated:start`, `gated:live`, `gated:history`: an entitled member of the game that is named.
 * - `gated:content`: gated or free by what is carried, so the handler asks the guard.
 */
export type Access = "open" | "operator" | "free" | `gated:${GameNeed | "account" | "content"}`;

export type RateTier =
  | "signIn"
  | "read"
  | "write"
  | "search"
  | "invite"
  | "upload"
  | "proof"
  | "tile";

/** What a client keeps a copy of, and is told to fetch again. */
export const REFRESH_TOPICS = [
  "games",
  "friends",
  "entitlement",
  "profile",
  "erasure",
  "notices",
] as const;
export type RefreshTopic = (typeof REFRESH_TOPICS)[number];

/** One REST call. The server's routes, its OpenAPI document and the client all derive from it. */
export interface Endpoint {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** With `{name}` for each of `params`. A gated game is always `{id}`. */
  path: string;
  summary: string;
  access: Access;
  /** `read` for a GET and `write` otherwise, unless given. */
  rate?: RateTier;
  /** Exists only under `APP_MODE=local`. */
  localOnly?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with one field named `file`. */
  upload?: true;
  /** The body is an HTML form with these fields. */
  form?: z.ZodObject;
  /** `file` for bytes, and `page` for HTML. Without it the answer is 204. */
  response?: z.ZodType | "file" | "page";
  /** The topics that make a kept answer stale. */
  refreshOn?: readonly RefreshTopic[];
}

export type EndpointTable = Record<string, Endpoint>;

type Part = "params" | "query" | "body" | "form";

/** The parts of a call as the caller writes them. */
export type CallInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.input<E[P]>;
};

/** The parts of a call once the server has parsed them. */
export type ParsedInput<E extends Endpoint> = {
  [P in Part & keyof E]: z.output<E[P]>;
};

export type CallResult<E extends Endpoint> = E["response"] extends z.ZodType
  ? z.output<E["response"]>
  : void;

/** The parts of any call. */
export interface CallParts {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
  file?: Blob;
}

export const fillPath = (path: string, params: Record<string, unknown> = {}): string =>
  path.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(params[name])));

/** A call's path with its query, which leaves out what has no value. */
export function targetOf({ path }: Endpoint, { params, query = {} }: CallParts): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(Object.fromEntries(given));
  return fillPath(path, params) + (given.length > 0 ? `?${search}` : "");
}
