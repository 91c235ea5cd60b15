import {
  type CallInput,
  type CallParts,
  type CallResult,
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type Endpoints,
  type ErrorBody,
  Refusal,
  targetOf,
} from "@rtgo/shared";

export interface RawInput extends CallParts {
  headers?: Record<string, string>;
  form?: Record<string, string>;
}

export interface Rest {
  /** The plain HTTP answer, whatever its status. */
  send(name: EndpointName, input?: RawInput): Promise<Response>;
  /** The parsed answer. Throws a `Refusal` for an error. */
  call<Name extends EndpointName>(
    name: Name,
    input?: CallInput<Endpoints[Name]> & RawInput,
  ): Promise<CallResult<Endpoints[Name]>>;
  /** The error that the call is refused with, and its status. Throws if it succeeds. */
  refusal(name: EndpointName, input?: RawInput): Promise<ErrorBody & { status: number }>;
}

export function request(url: string, name: EndpointName, input: RawInput = {}, token?: string) {
  const endpoint: Endpoint = ENDPOINTS[name];
  const target = new URL(targetOf(endpoint, input), url);
  const headers = new Headers(input.headers);
  if (token) headers.set("authorization", `Bearer ${token}`);
  let body: FormData | URLSearchParams | string | undefined;
  if (input.file) {
    body = new FormData();
    body.set("file", input.file, input.file instanceof File ? input.file.name : "upload");
  } else if (input.form) {
    body = new URLSearchParams(input.form);
  } else if (input.body !== undefined) {
    body = JSON.stringify(input.body);
    headers.set("content-type", "application/json");
  }
  return fetch(target, { method: endpoint.method.toUpperCase(), headers, body });
}

const errorOf = async (response: Response) =>
  ((await response.json()) as { error: ErrorBody }).error;

export const createRest = (send: Rest["send"]): Rest => ({
  send,
  async call(name, input) {
    const response = await send(name, input);
    if (response.ok) return (response.status === 204 ? undefined : await response.json()) as never;
    const { code, message, ...details } = await errorOf(response);
    throw new Refusal(code, `${name}: ${message}`, details);
  },
  async refusal(name, input) {
    const response = await send(name, input);
    if (response.ok) throw new Error(`${name} succeeded, and should have been refused`);
    return { ...(await errorOf(response)), status: response.status };
  },
});

/** Calls from someone who is signed out. */
export const visitorOf = (server: { url: string }): Rest =>
  createRest((name, input) => request(server.url, name, input));
