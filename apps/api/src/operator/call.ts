import {
  type CallInput,
  type CallParts,
  type CallResult,
  type Endpoint,
  type EndpointName,
  ENDPOINTS,
  type Endpoints,
  errorSchema,
  SECOND,
  systemClock,
  targetOf,
} from "@rtgo/shared";
import { z } from "zod";
import type { Environment } from "../core/config";
import { createTokens } from "../core/tokens";
import { CommandError } from "./errors";

export type CallOperator = <Name extends EndpointName>(
  name: Name,
  input: CallInput<Endpoints[Name]>,
) => Promise<CallResult<Endpoints[Name]>>;

const TIMEOUT_MS = 15 * SECOND;
const refusalSchema = z.object({ error: errorSchema });

/** Commands go through a running server, so that they take effect at once on all of them. */
export function connectAsOperator({ API_URL, AUTH_SECRET, PORT }: Environment): CallOperator {
  const base = (API_URL || `http://127.0.0.1:${PORT || 8080}`).replace(/\/+$/, "");
  if (!/^https?:\/\//.test(base) || !URL.canParse(base)) {
    throw new CommandError("API_URL must be an http:// or https:// address");
  }

  async function send(endpoint: Endpoint, parts: CallParts, token = "") {
    const response = await fetch(base + targetOf(endpoint, parts), {
      method: endpoint.method.toUpperCase(),
      headers: { authorization: `Bearer ${token}`, "content-type": "application/json" },
      body: JSON.stringify(parts.body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw new CommandError(`No server answers at ${base}. Start it, or set PORT or API_URL.`);
    });
    return { status: response.status, answer: await response.json().catch(() => undefined) };
  }

  async function operatorToken(): Promise<string> {
    if (AUTH_SECRET) return (await createTokens(AUTH_SECRET, systemClock)).signOperator();
    const { getLocalOperatorToken } = ENDPOINTS;
    const { answer } = await send(getLocalOperatorToken, {});
    const local = getLocalOperatorToken.response.safeParse(answer);
    if (!local.success) throw new CommandError("Set AUTH_SECRET to the server's secret.");
    return local.data.token;
  }

  return async (name, input) => {
    const { status, answer } = await send(
      ENDPOINTS[name],
      input as CallParts,
      await operatorToken(),
    );
    if (status < 300) return answer as never;
    if (status === 401) throw new CommandError("AUTH_SECRET is not this server's secret.");
    const refusal = refusalSchema.safeParse(answer).data;
    throw new CommandError(refusal?.error.message ?? `${base} answered with status ${status}.`);
  };
}
