// Stand-ins for the native halves of the libraries that every screen uses.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  ...require("@gorhom/bottom-sheet/mock"),
  useBottomSheetInternal: () => null,
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock("@expo/vector-icons/Ionicons", () => () => null);
// Classes become styles in Metro, which Jest does not run.
jest.mock("uniwind", () => ({
  Uniwind: { setTheme: jest.fn(), updateInsets: jest.fn() },
  withUniwind: (component) => component,
  useUniwind: () => ({ theme: "light" }),
  useResolveClassNames: () => ({}),
  useCSSVariable: (names) => (Array.isArray(names) ? names.map(() => "#888888") : "#888888"),
}));
