import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { compress } from "hono/compress";
import { secureHeaders } from "hono/secure-headers";
import { existsSync } from "node:fs";
import { WEB_APP_FOLDER } from "../platform/paths";

const HASHED_FILES = /^\/(?:_expo\/static|assets)\//;

/** The exported app: its files, and its one page for every other path. */
export function webApp(): Hono {
  const app = new Hono();
  if (!existsSync(WEB_APP_FOLDER)) {
    return app.get("*", (c) =>
      c.text("The web app is not built. Run `npm run build:web`, then start again.", 404),
    );
  }
  app.use(
    secureHeaders({
      strictTransportSecurity: false,
      crossOriginOpenerPolicy: false,
      originAgentCluster: false,
    }),
    compress(),
    async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED_FILES.test(c.req.path);
      c.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  );
  const page = serveStatic({ root: WEB_APP_FOLDER, path: "index.html" });
  return app.get("*", serveStatic({ root: WEB_APP_FOLDER }), async (c, next) =>
    HASHED_FILES.test(c.req.path) ? c.notFound() : page(c, next),
  );
}
