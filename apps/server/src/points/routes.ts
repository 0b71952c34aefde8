import type { Route } from "../http/route";

export const pointRoutes: Route[] = [];
