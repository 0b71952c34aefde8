import { DONE, endpoints } from "@city-events/core";
import { route } from "../http/route";
import { editDraft } from "./edit-service";
import { saveShare } from "./save-service";
import { createBlankShare, createShare, discardShare, getShare, suggestVenues } from "./service";

const { shares } = endpoints;

export const shareRoutes = [
  route(shares.create, ({ ctx, viewer, form }) => createShare(ctx, viewer.id, form)),
  route(shares.createBlank, ({ ctx, viewer, body }) => createBlankShare(ctx, viewer.id, body.id)),
  route(shares.get, ({ ctx, viewer, params, query }) =>
    getShare(ctx, viewer, params.id, query.after),
  ),
  route(shares.editDraft, ({ ctx, viewer, params, body, hangUp }) =>
    editDraft({ ctx, viewer, shareId: params.id, hangUp: hangUp() }, params.draft_id, body),
  ),
  route(shares.save, ({ ctx, viewer, params, body, hangUp }) =>
    saveShare({ ctx, viewer, shareId: params.id, hangUp: hangUp() }, body),
  ),
  route(shares.discard, async ({ ctx, viewer, params }) => {
    await discardShare(ctx, viewer.id, params.id);
    return DONE;
  }),
  route(shares.suggestVenues, async ({ ctx, viewer, query }) => ({
    items: await suggestVenues(ctx, viewer.id, query.q),
  })),
];
