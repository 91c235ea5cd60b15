import { OpenAPIHono } from "@hono/zod-openapi";
import { type Endpoint, ENDPOINTS, ERROR_STATUS, invalidInput, Refusal } from "@rtgo/shared";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import type { Context } from "../context";
import { type HttpEnv, mountEndpoint } from "./mount";
import { toRefusal } from "./refusals";
import { ROUTES } from "./routes";
import { serveWebApp } from "./web-app";

export function createHttpApp(ctx: Context): OpenAPIHono<HttpEnv> {
  const app = new OpenAPIHono<HttpEnv>({
    defaultHook(result) {
      if (!result.success) throw invalidInput(result.error);
    },
  });

  // Tile servers ask for the referring site. HSTS is for the proxy that holds the certificate.
  app.use(secureHeaders({ referrerPolicy: "strict-origin", strictTransportSecurity: false }));
  app.use(compress());

  for (const [name, handler] of Object.entries(ROUTES)) {
    const endpoint: Endpoint = ENDPOINTS[name as keyof typeof ROUTES];
    if (endpoint.localOnly && ctx.config.APP_MODE !== "local") continue;
    mountEndpoint(app, ctx, name, endpoint, handler);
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

  app.notFound(() => {
    throw new Refusal("not_found", "No such route");
  });
  app.onError((error, c) => {
    const { body } = toRefusal(error, ctx.log);
    if (body.retryAfterS) c.header("retry-after", String(body.retryAfterS));
    return c.json({ error: body }, ERROR_STATUS[body.code]);
  });
  return app;
}
