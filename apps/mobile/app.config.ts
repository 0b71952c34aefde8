import type { ExpoConfig } from "expo/config";

const APP_ID = process.env.APP_ID ?? "com.example.cityevents";
const MAPS_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: "City Events",
  slug: "city-events",
  scheme: "cityevents",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: APP_ID, usesAppleSignIn: true },
  android: { package: APP_ID },
  web: { output: "single" },
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { hasGoogleMaps: !!MAPS_KEY },
  plugins: [
    "expo-router",
    "expo-font",
    "expo-image",
    "expo-apple-authentication",
    "expo-notifications",
    "@react-native-community/datetimepicker",
    ["react-native-maps", { androidGoogleMapsApiKey: MAPS_KEY }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location finds plans near you and confirms check-ins.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Pick flyers and screenshots to turn them into events.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-share-intent",
      {
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 10,
        },
        androidIntentFilters: ["text/*", "image/*"],
        androidMultiIntentFilters: ["image/*"],
      },
    ],
  ],
};

export default config;
