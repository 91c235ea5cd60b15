import { OpenAPIHono } from "@hono/zod-openapi";
import {
  type Endpoint,
  ENDPOINTS,
  type Endpoints,
  ERROR_STATUS,
  invalidInput,
  Refusal,
} from "@rtgo/shared";
import type { ErrorHandler } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import type { Context } from "../context";
import { warnOfUntrustedProxy } from "./address";
import { type Guards, type HttpEnv, mountEndpoint } from "./mount";
import { renderRefusalPage } from "./page";
import { toRefusal } from "./refusals";
import type { Handlers } from "./handlers";
import { serveWebApp } from "./web-app";

export function createHttpApp(
  ctx: Context,
  routes: Handlers<Endpoints>,
  guards: Guards,
): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>({
    defaultHook(result) {
      if (!result.success) throw invalidInput(result.error);
    },
  });

  // HSTS is for the proxy that holds the certificate.
  app.use(secureHeaders({ referrerPolicy: false, strictTransportSecurity: false }));
  app.use(compress());
  app.use(warnOfUntrustedProxy(ctx));
  app.use(async (c, next) => {
    await next();
    // iOS would otherwise keep answers, tokens included, in its URL cache.
    if (!c.res.headers.has("cache-control")) c.header("cache-control", "no-store");
    // Tile servers ask for the referring site.
    if (!c.res.headers.has("referrer-policy")) c.header("referrer-policy", "strict-origin");
  });

  for (const [name, handler] of Object.entries(routes)) {
    const endpoint: Endpoint = ENDPOINTS[name as keyof Endpoints];
    if (endpoint.localOnly && ctx.config.APP_MODE !== "local") continue;
    mountEndpoint(app, ctx, guards, name, endpoint, handler);
  }

  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  app.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Real Time Group Outdoor", version: "1" },
  });
  if (ctx.config.WEB_DIR) serveWebApp(app, ctx.config.WEB_DIR);

  const refuse: ErrorHandler<HttpEnv> = (error, c) => {
    const { body } = toRefusal(error, ctx.log);
    if (c.get("isPage")) return renderRefusalPage(body);
    if (body.retryAfterS) c.header("retry-after", String(body.retryAfterS));
    return c.json({ error: body }, ERROR_STATUS[body.code]);
  };
  app.onError(refuse);
  app.notFound((c) => refuse(new Refusal("not_found", "No such route"), c));
  return app;
}
