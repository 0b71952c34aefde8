import type { Route } from "../http/route";

export const savedRoutes: Route[] = [];
