import Constants from "expo-constants";

const developmentHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";

/** The server's address. Unset, it is port 4000 of the machine that serves the bundle. */
export const ORIGIN = (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:4000`).replace(
  /(\/api)?\/?$/,
  "",
);
