import { Hono } from "hono";
import type { Config } from "../platform/config";

/** The files by which iOS and Android learn that the sign-in link may open the phone app. */
export function appLinks({ phoneApp: { id, appleTeam, androidCertificates } }: Config): Hono {
  const app = new Hono();
  if (id && appleTeam) {
    const details = [{ appIDs: [`${appleTeam}.${id}`], components: [{ "/": "/sign-in" }] }];
    app.get("/apple-app-site-association", (c) => c.json({ applinks: { details } }));
  }
  if (id && androidCertificates.length > 0) {
    const target = {
      namespace: "android_app",
      package_name: id,
      sha256_cert_fingerprints: androidCertificates,
    };
    app.get("/assetlinks.json", (c) =>
      c.json([{ relation: ["delegate_permission/common.handle_all_urls"], target }]),
    );
  }
  return app.all("*", (c) => c.notFound());
}
