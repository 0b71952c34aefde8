import ipaddr from "ipaddr.js";
import { networkInterfaces } from "node:os";
import type { Config } from "../platform/config";

const rangeOf = (host: string) => (ipaddr.isValid(host) ? ipaddr.process(host).range() : "name");

export const isLoopback = (host: string) => host === "localhost" || rangeOf(host) === "loopback";

function addressOnTheNetwork(): string {
  const faces = Object.values(networkInterfaces()).flat();
  return faces.find((face) => face?.family === "IPv4" && !face.internal)?.address ?? "127.0.0.1";
}

/** The start of every link that the server hands out. */
export function publicOrigin({ publicUrl, host }: Config, port: number): string {
  if (publicUrl) return publicUrl;
  const name = rangeOf(host) === "unspecified" ? addressOnTheNetwork() : host;
  return `http://${name.includes(":") ? `[${name}]` : name}:${port}`;
}
