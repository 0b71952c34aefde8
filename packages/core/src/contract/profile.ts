import { z } from "zod";
import { canonicalTasteValue, TASTE_KEYS } from "../rules/tastes";
import { Done, line, Person, Timestamp } from "./common";
import { endpoint } from "./endpoint";

export const Profile = z
  .object({
    ...Person.shape,
    email: z.string().nullable(),
    role: z.enum(["user", "editor"]),
    points: z.int(),
    tier: z.int(),
    quiz_done: z.boolean(),
    /** The quiz was taken or skipped, so sign-in leads to Home. */
    quiz_seen: z.boolean(),
    created_at: Timestamp,
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof Profile>;

export const plainHandle = (typed: string) => typed.trim().replace(/^@/, "").toLowerCase();

export const Handle = z
  .string()
  .overwrite(plainHandle)
  .regex(/^[a-z0-9_]{3,24}$/, "Use 3 to 24 letters, digits or underscores.");

export const ProfileEdit = z.object({ handle: Handle, display_name: line("a name", 60) }).partial();

const TasteAnswer = z.object({ key: z.enum(TASTE_KEYS), value: z.string() });
const TasteInput = z
  .object({
    key: z.enum(TASTE_KEYS),
    value: z.union([z.string().max(80), z.int()]).transform(String),
  })
  .refine((taste) => canonicalTasteValue(taste) !== undefined, {
    path: ["value"],
    error: "That is not one of the choices.",
  });

export const profileEndpoints = {
  get: endpoint({
    method: "get",
    path: "/profile",
    summary: "Your profile",
    access: "user",
    response: Profile,
  }),
  edit: endpoint({
    method: "patch",
    path: "/profile",
    summary: "Change your handle or name",
    access: "user",
    body: ProfileEdit,
    response: Profile,
  }),
  remove: endpoint({
    method: "delete",
    path: "/profile",
    summary: "Delete your account",
    access: "user",
    response: Done,
  }),
  tastes: endpoint({
    method: "get",
    path: "/profile/tastes",
    summary: "Your quiz answers",
    access: "user",
    response: z.object({ answers: z.array(TasteAnswer) }),
  }),
  saveTastes: endpoint({
    method: "put",
    path: "/profile/tastes",
    summary: "Replace your quiz answers",
    access: "user",
    body: z.object({ answers: z.array(TasteInput).max(200) }),
    response: Profile,
  }),
  skipQuiz: endpoint({
    method: "post",
    path: "/profile/skip-quiz",
    summary: "Skip the quiz for now",
    access: "user",
    response: Profile,
  }),
};
