import ipaddr from "ipaddr.js";

function isTrusted(address: string, proxies: string[]): boolean {
  if (!ipaddr.isValid(address)) return false;
  const parsed = ipaddr.process(address);
  return proxies.some((proxy) => {
    const [range, bits] = proxy.includes("/") ? ipaddr.parseCIDR(proxy) : [ipaddr.process(proxy)];
    return (
      range.kind() === parsed.kind() && parsed.match(range, bits ?? range.toByteArray().length * 8)
    );
  });
}

/** The nearest hop that is not a trusted proxy. An IPv6 client is its /64, which it can roam freely. */
export function clientAddress(
  peer: string,
  forwardedFor: string | undefined,
  proxies: string[],
): string {
  const hops = [...(forwardedFor?.split(",") ?? []), peer].map((hop) => hop.trim());
  const client = hops.findLast((hop) => !isTrusted(hop, proxies)) ?? peer;
  if (!ipaddr.isValid(client)) return client;
  const parsed = ipaddr.process(client);
  return parsed instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${parsed}/64`).toString()
    : parsed.toString();
}
