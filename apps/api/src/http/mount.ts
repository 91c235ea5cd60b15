import type { OpenAPIHono } from "@hono/zod-openapi";
import { type Access, type Endpoint, type GameId, LIMITS, Refusal } from "@rtgo/shared";
import type { Context as HonoContext, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { authenticate } from "../auth/authenticate";
import type { Caller } from "../auth/tokens";
import type { Context } from "../context";
import { requireEntitlement } from "../entitlements/access";
import { admit } from "../entitlements/guard";
import { callerAddress } from "./address";
import { describeEndpoint } from "./openapi";

export interface HttpEnv {
  Bindings: { peerAddress?: string };
  Variables: { caller?: Caller; address: string };
}

type Parts = Record<"param" | "query" | "json", unknown> & { form: { file: File } | undefined };

const MULTIPART_FRAMING_BYTES = 16 * 1024;

const identify =
  (ctx: Context, { access, rate, method }: Endpoint): MiddlewareHandler<HttpEnv> =>
  async (c, next) => {
    const token = c.req.header("authorization")?.replace(/^bearer +/i, "") ?? "";
    c.set("address", callerAddress(ctx.config, c.req.raw, c.env.peerAddress));
    if (access === "operator") await ctx.tokens.readOperator(token);
    else if (access === "open") {
      if (rate) await ctx.limiter.spend(rate, c.get("address"));
    } else {
      const caller = await authenticate(ctx, token);
      await ctx.limiter.spend(rate ?? (method === "get" ? "read" : "write"), caller.userId);
      c.set("caller", caller);
    }
    await next();
  };

const capBody = ({ upload }: Endpoint) =>
  bodyLimit({
    maxSize: upload ? LIMITS.photoBytes + MULTIPART_FRAMING_BYTES : LIMITS.jsonBytes,
    onError() {
      throw new Refusal("too_large", upload ? "A file is at most 10 MB" : "A body is at most 1 MB");
    },
  });

async function passGate(ctx: Context, access: Access, { userId }: Caller, params: unknown) {
  const gameId = () => (params as { id: GameId }).id;
  if (access === "gated:account") await requireEntitlement(ctx, userId);
  else if (access === "gated:start") await admit(ctx, userId, gameId(), "start");
  else if (access === "gated:live") await admit(ctx, userId, gameId(), "live");
  else if (access === "gated:history") await admit(ctx, userId, gameId(), "history");
}

/** Serves one endpoint: sign-in, rate, size, parsing and the gate, and only then its handler. */
export function mountEndpoint(
  app: OpenAPIHono<HttpEnv>,
  ctx: Context,
  name: string,
  endpoint: Endpoint,
  handler: (call: never) => Promise<unknown>,
) {
  const middleware = [identify(ctx, endpoint), capBody(endpoint)];

  async function answer(c: HonoContext<HttpEnv, string, { out: Parts }>): Promise<Response> {
    const caller = c.get("caller");
    const params = c.req.valid("param");
    if (caller) await passGate(ctx, endpoint.access, caller, params);
    const parts = { params, query: c.req.valid("query"), body: c.req.valid("json") };
    const origin = { request: c.req.raw, address: c.get("address"), ...caller };
    const call = { ctx, ...origin, ...parts, ...c.req.valid("form") };
    const result = await handler(call as never);
    if (!endpoint.response) return c.body(null, 204);
    if (endpoint.response === "file") return result as Response;
    // Parsing drops every field that the contract does not name, so none leaks by accident.
    return Response.json(endpoint.response.parse(result));
  }

  // `Handlers` has already tied each handler's types to its endpoint.
  app.openapi({ ...describeEndpoint(name, endpoint), middleware }, answer as never);
}
