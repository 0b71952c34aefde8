import { endpoints, NEIGHBORHOODS } from "@city-events/core";
import { route } from "../http/route";
import { catalogWrite } from "./queries";
import { eventDetail, posterFor, upcomingEvents, venueDetail } from "./read-service";
import { addEvent, addVenue, changeEvent, changeVenue } from "./write-service";

const { catalog } = endpoints;

export const catalogRoutes = [
  route(catalog.neighborhoods, () => ({
    items: NEIGHBORHOODS.map(({ id, name }) => ({ id, name })),
  })),
  route(catalog.upcoming, ({ ctx, viewer, query }) => upcomingEvents(ctx, viewer, query)),
  route(catalog.event, ({ ctx, viewer, params }) => eventDetail(ctx.db, params.id, viewer)),
  route(catalog.addEvent, async ({ ctx, viewer, body }) =>
    eventDetail(ctx.db, await addEvent(ctx, viewer, body), viewer),
  ),
  route(catalog.editEvent, async ({ ctx, viewer, params, body }) => {
    await catalogWrite(ctx.db, (tx) => changeEvent(tx, viewer, params.id, body));
    return eventDetail(ctx.db, params.id, viewer);
  }),
  route(catalog.venue, ({ ctx, viewer, params }) => venueDetail(ctx.db, params.id, viewer)),
  route(catalog.addVenue, async ({ ctx, viewer, body }) =>
    venueDetail(ctx.db, await addVenue(ctx, viewer, body), viewer),
  ),
  route(catalog.editVenue, async ({ ctx, viewer, params, body }) => {
    await catalogWrite(ctx.db, (tx) => changeVenue(tx, viewer, params.id, body));
    return venueDetail(ctx.db, params.id, viewer);
  }),
  route(catalog.poster, async ({ ctx, viewer, params }) => {
    const image = await posterFor(ctx.db, params.id, viewer);
    return new Response(image.bytes, {
      headers: {
        "Content-Type": image.media_type,
        "Cache-Control": image.is_public
          ? "public, max-age=31536000, immutable"
          : "private, no-store",
        "X-Content-Type-Options": "nosniff",
      },
    });
  }),
];
