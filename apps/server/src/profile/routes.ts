import { DONE, endpoints } from "@city-events/core";
import { route } from "../http/route";
import { deleteAccount } from "./deletion-service";
import { listTastes, updateProfile } from "./queries";
import { editProfile, getProfile, saveTastes } from "./service";

const { profile } = endpoints;

export const profileRoutes = [
  route(profile.get, ({ ctx, viewer }) => getProfile(ctx, viewer.id)),
  route(profile.edit, ({ ctx, viewer, body }) => editProfile(ctx, viewer.id, body)),
  route(profile.remove, ({ ctx, viewer }) => deleteAccount(ctx, viewer.id).then(() => DONE)),
  route(profile.tastes, async ({ ctx, viewer }) => ({
    answers: await listTastes(ctx.db, viewer.id),
  })),
  route(profile.saveTastes, ({ ctx, viewer, body }) => saveTastes(ctx, viewer.id, body.answers)),
  route(profile.skipQuiz, ({ ctx, viewer }) =>
    updateProfile(ctx.db, viewer.id, { quiz_seen: true }),
  ),
];
