import * as Location from "expo-location";
import { Linking } from "react-native";
import {
  FIX_TIMEOUT_MS,
  RECENT_FIX_MS,
  type LocateOptions,
  type LocationFix,
} from "./location-types";

async function position(precise: boolean) {
  const recent = precise
    ? null
    : await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
  const accuracy = precise ? Location.Accuracy.High : Location.Accuracy.Balanced;
  return recent ?? Location.getCurrentPositionAsync({ accuracy });
}

export async function locate({ ask, precise = false }: LocateOptions = {}): Promise<LocationFix> {
  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return { status: permission.canAskAgain && !ask ? "unasked" : "denied" };

  return new Promise((resolve) => {
    const giveUp = () => resolve({ status: "unavailable" });
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    position(precise)
      .then(({ coords }) => {
        resolve({ status: "found", point: { lat: coords.latitude, lng: coords.longitude } });
      }, giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Null where an app cannot open them. */
export const openSystemSettings: (() => Promise<void>) | null = () => Linking.openSettings();
