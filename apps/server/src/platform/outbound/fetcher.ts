import type { Config } from "../config";

export type Fetcher = Pick<Config, "fetchOnly">;

export const createFetcher = ({ fetchOnly }: Config): Fetcher => ({ fetchOnly });
