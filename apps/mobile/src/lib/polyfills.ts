import { BackHandler, Platform } from "react-native";

// ky calls this on every signal, and React Native's signals lack it.
AbortSignal.prototype.throwIfAborted ??= function (this: AbortSignal) {
  if (this.aborted) throw this.reason ?? new Error("Aborted");
};

// HeroUI's dialogs listen for Android's back button, which logs an error in a browser.
if (Platform.OS === "web") BackHandler.addEventListener = () => ({ remove() {} });
