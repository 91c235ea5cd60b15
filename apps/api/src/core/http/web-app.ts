import type { Hono } from "hono";
import { serveStatic } from "hono/bun";
import { join } from "node:path";
import type { HttpEnv } from "./mount";

/** These files of the web build have their content's hash in their name. */
export const HASHED_PATH = /^\/(_expo|assets)\//;

/** Serves the web build. A page address that is no file is one of the app's own links. */
export function serveWebApp(app: Hono<HttpEnv>, root: string) {
  const page = serveStatic({ root, path: "index.html", precompressed: true });
  app.get("*", async (c, next) => {
    await next();
    const isPage = c.res.headers.get("content-type")?.startsWith("text/html");
    const immutable = c.res.ok && !isPage && HASHED_PATH.test(c.req.path);
    c.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
  });
  app.get("*", serveStatic({ root, precompressed: true }));
  app.get("*", (c, next) =>
    c.req.header("accept")?.includes("text/html") ? page(c, next) : next(),
  );
}

/** The scripts that the web build starts with. There are none while it is still being built. */
export async function webAppScripts(root: string): Promise<string[]> {
  const index = Bun.file(join(root, "index.html"));
  if (!(await index.exists())) return [];
  const sources: string[] = [];
  new HTMLRewriter()
    .on("script[src]", { element: (script) => void sources.push(script.getAttribute("src") ?? "") })
    .transform(await index.text());
  return sources;
}
