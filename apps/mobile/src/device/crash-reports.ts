import { TurboModuleRegistry } from "react-native";
import { redact } from "@/lib/redact";

function withoutPrivateText(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`A ${typeof thrown} was thrown`);
  const error = new Error(redact(thrown.message));
  error.name = thrown.name;
  error.stack = thrown.stack?.replace(thrown.message, () => error.message);
  return error;
}

/** Does nothing in a build without Firebase's files. No user id, log line or attribute is sent. */
export function startCrashReports() {
  if (!TurboModuleRegistry.get("NativeRNFBTurboCrashlytics")) return;
  // Importing it throws when its native half is not linked.
  const crashlytics: typeof import("@react-native-firebase/crashlytics") = require("@react-native-firebase/crashlytics");
  crashlytics.getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) => report(withoutPrivateText(thrown), isFatal));
}
