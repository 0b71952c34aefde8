import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

/** A website on loopback. A route is a page's HTML or a handler. */
export async function startSite(routes: Record<string, string | RequestListener>) {
  const requests: string[] = [];
  const server = createServer((request, response) => {
    requests.push(request.url!);
    const route = routes[request.url!];
    if (typeof route === "function") return route(request, response);
    response.writeHead(route === undefined ? 404 : 200, { "content-type": "text/html" }).end(route);
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const host = `127.0.0.1:${(server.address() as any).port}`;
  return {
    host,
    url: `http://${host}`,
    requests,
    stop: () => server.close().closeAllConnections(),
  };
}
