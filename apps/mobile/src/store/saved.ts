import { api } from "@/api";
import { SavedStore } from "./saved-store";
import { SavedSync } from "./saved-sync";
import { perUser } from "./session";
import { toasts } from "./toasts";

export const saved = perUser(
  (scope) => new SavedStore(new SavedSync(scope, api.saved, toasts.fail)),
);
