// What a phone build takes from its environment. Expo loads app.config.ts alone, so this is plain JS.
const { existsSync } = require("node:fs");
const { dirname, resolve } = require("node:path");

/** A file that a setting names must exist. The default is used only when it does. */
function optionalFile(named, defaultName) {
  const path = resolve(dirname(require.resolve("../package.json")), named || defaultName);
  if (existsSync(path)) return path;
  if (named) throw new Error(`The Firebase file ${path} does not exist.`);
  return undefined;
}

const server = process.env.EXPO_PUBLIC_API_URL ? new URL(process.env.EXPO_PUBLIC_API_URL) : null;

module.exports = {
  appId: process.env.APP_ID || "com.example.cityevents",
  appleTeamId: process.env.APPLE_TEAM_ID || undefined,
  mapsKey: process.env.GOOGLE_MAPS_ANDROID_KEY || undefined,
  /** Phones hand only https links to an app. */
  linkHost: server?.protocol === "https:" ? server.hostname : undefined,
  firebase: {
    android: optionalFile(process.env.GOOGLE_SERVICES_JSON, "google-services.json"),
    ios: optionalFile(process.env.GOOGLE_SERVICES_PLIST, "GoogleService-Info.plist"),
  },
};
