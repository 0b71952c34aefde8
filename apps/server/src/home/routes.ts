import { endpoints, pointOf } from "@city-events/core";
import { route } from "../http/route";
import { home } from "./service";

export const homeRoutes = [
  route(endpoints.home.get, ({ ctx, viewer, query }) => home(ctx, viewer.tastes, pointOf(query))),
];
