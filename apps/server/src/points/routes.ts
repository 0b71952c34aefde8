import { endpoints } from "@city-events/core";
import { route } from "../http/route";
import { pageOfCheckIns, pageOfEntries } from "./queries";
import { checkIn, markCheckIn } from "./service";

const { points } = endpoints;

export const pointRoutes = [
  route(points.checkIn, ({ ctx, viewer, body }) => checkIn(ctx, viewer, body)),
  route(points.history, ({ ctx, viewer, query }) => pageOfEntries(ctx.db, viewer.id, query.cursor)),
  route(points.checkIns, ({ ctx, query }) => pageOfCheckIns(ctx.db, query.cursor)),
  route(points.markCheckIn, ({ ctx, viewer, params, body }) =>
    markCheckIn(ctx, viewer, params.id, body.valid),
  ),
];
