import { endpoints } from "@city-events/core";
import { route, type Route } from "../http/route";
import { search } from "./service";

export const searchRoutes: Route[] = [
  route(endpoints.search.find, async ({ ctx, query, viewer }) =>
    search(await ctx.catalogIndex.current(), query, viewer, ctx.now().getTime()),
  ),
];
