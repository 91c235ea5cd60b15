import type { Hono } from "hono";
import { serveStatic } from "hono/bun";
import type { HttpEnv } from "./mount";

/** Serves the web build. A page address that is no file is one of the app's own links. */
export function serveWebApp(app: Hono<HttpEnv>, root: string) {
  const page = serveStatic({ root, path: "index.html" });
  app.get("*", async (c, next) => {
    await next();
    // These files have their content's hash in their name.
    const immutable = c.res.ok && /^\/(_expo|assets)\//.test(c.req.path);
    c.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
  });
  app.get("*", serveStatic({ root }));
  app.get("*", (c, next) =>
    c.req.header("accept")?.includes("text/html") ? page(c, next) : next(),
  );
}
