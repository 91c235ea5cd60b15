import type { OpenAPIHono } from "@hono/zod-openapi";
import { type Access, type Endpoint, LIMITS, Refusal } from "@rtgo/shared";
import type { Context as HonoContext, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { Context } from "../context";
import type { Caller } from "../tokens";
import { callerAddress } from "./address";
import { describeEndpoint } from "./openapi";

export interface HttpEnv {
  Bindings: { peerAddress?: string };
  Variables: { caller?: Caller; address: string; isPage?: boolean };
}

/** The checks that features supply: who is calling, and whether they may. */
export interface Guards {
  authenticate(ctx: Context, token: string): Promise<Caller>;
  requireAccess(ctx: Context, access: Access, caller: Caller, params: unknown): Promise<void>;
}

type Parts = Record<"param" | "query" | "json", unknown> & { form: { file: File } | undefined };

const MULTIPART_FRAMING_BYTES = 16 * 1024;

const identify =
  (
    ctx: Context,
    guards: Guards,
    { access, rate, method, response }: Endpoint,
  ): MiddlewareHandler<HttpEnv> =>
  async (c, next) => {
    const token = c.req.header("authorization")?.replace(/^bearer +/i, "") ?? "";
    c.set("isPage", response === "page");
    c.set("address", callerAddress(ctx.config, c.req.raw, c.env.peerAddress));
    if (access === "operator") await ctx.tokens.readOperator(token);
    else if (access === "open") {
      if (rate) await ctx.limiter.spend(rate, c.get("address"));
    } else {
      const caller = await guards.authenticate(ctx, token);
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

/** Serves one endpoint: sign-in, rate, size, parsing and the gate, and only then its handler. */
export function mountEndpoint(
  app: OpenAPIHono<HttpEnv>,
  ctx: Context,
  guards: Guards,
  name: string,
  endpoint: Endpoint,
  handler: (call: never) => Promise<unknown>,
) {
  const middleware = [identify(ctx, guards, endpoint), capBody(endpoint)];

  async function answer(c: HonoContext<HttpEnv, string, { out: Parts }>): Promise<Response> {
    const caller = c.get("caller");
    const params = c.req.valid("param");
    if (caller) await guards.requireAccess(ctx, endpoint.access, caller, params);
    const parts = { params, query: c.req.valid("query"), body: c.req.valid("json") };
    const origin = { request: c.req.raw, address: c.get("address"), ...caller };
    const form = c.req.valid("form");
    const call = { ctx, ...origin, ...parts, ...(endpoint.upload ? form : { form }) };
    const result = await handler(call as never);
    if (!endpoint.response) return c.body(null, 204);
    if (endpoint.response === "file" || endpoint.response === "page") return result as Response;
    // Parsing drops every field that the contract does not name, so none leaks by accident.
    return Response.json(endpoint.response.parse(result));
  }

  // `Handlers` has already tied each handler's types to its endpoint.
  app.openapi({ ...describeEndpoint(name, endpoint), middleware }, answer as never);
}
