import { DONE, endpoints } from "@city-events/core";
import { requireEvent, requireVenue } from "../catalog/read-service";
import { route } from "../http/route";
import { deleteCollection, listCollections, setCollectionName } from "./queries";
import {
  addCollection,
  favoritesPage,
  orderCollections,
  requireCollection,
  saveFavorite,
  unsave,
  writeOnce,
} from "./service";

const { saved } = endpoints;

export const savedRoutes = [
  route(saved.favorites, ({ ctx, viewer, query }) => favoritesPage(ctx.db, viewer, query)),
  route(saved.save, ({ ctx, viewer, query, body }) =>
    writeOnce(ctx, viewer.id, query.write_id, async (tx) => {
      await (body.target_type === "event" ? requireEvent : requireVenue)(
        tx,
        body.target_id,
        viewer,
      );
      return saveFavorite(tx, { ...body, user_id: viewer.id, now: ctx.now() });
    }),
  ),
  route(saved.unsave, ({ ctx, viewer, params, query }) =>
    writeOnce(ctx, viewer.id, query.write_id, (tx) =>
      unsave(tx, viewer.id, params.target_id, query.collection_id).then(() => DONE),
    ),
  ),
  route(saved.collections, async ({ ctx, viewer }) => ({
    items: await listCollections(ctx.db, viewer.id),
  })),
  route(saved.addCollection, ({ ctx, viewer, query, body }) =>
    writeOnce(ctx, viewer.id, query.write_id, (tx) => addCollection(tx, viewer.id, body)),
  ),
  route(saved.orderCollections, ({ ctx, viewer, query, body }) =>
    writeOnce(ctx, viewer.id, query.write_id, (tx) =>
      orderCollections(tx, viewer.id, body.ids).then(() => DONE),
    ),
  ),
  route(saved.renameCollection, ({ ctx, viewer, params, query, body }) =>
    writeOnce(ctx, viewer.id, query.write_id, async (tx) => {
      await requireCollection(tx, viewer.id, params.id);
      return setCollectionName(tx, params.id, body.name);
    }),
  ),
  route(saved.removeCollection, ({ ctx, viewer, params, query }) =>
    writeOnce(ctx, viewer.id, query.write_id, async (tx) => {
      await requireCollection(tx, viewer.id, params.id);
      await deleteCollection(tx, params.id);
      return DONE;
    }),
  ),
];
