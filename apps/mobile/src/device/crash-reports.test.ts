import { getCrashlytics } from "@react-native-firebase/crashlytics";
import { TurboModuleRegistry } from "react-native";
import { startCrashReports } from "./crash-reports";

jest.mock("@react-native-firebase/crashlytics", () => ({ getCrashlytics: jest.fn() }));

const linked = jest.spyOn(TurboModuleRegistry, "get");

test("a build without Firebase never touches it", () => {
  linked.mockReturnValueOnce(null);
  startCrashReports();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test("a report keeps the fault and its frames, and nothing about the person", () => {
  const report = jest.fn();
  let handler = report;
  globalThis.ErrorUtils = {
    getGlobalHandler: () => handler,
    setGlobalHandler: (h) => (handler = h),
  };
  linked.mockReturnValueOnce({});
  startCrashReports();
  expect(getCrashlytics).toHaveBeenCalled();

  const secrets = [
    "ana@example.com",
    "https://example.com/sign-in?token=abc",
    "4242 4242 4242 4242",
    "25.8010,-80.1994",
    '"Date nights"',
    "Zm9vYmFyYmF6cXV4Zm9vYmFyYmF6",
  ];
  handler(new TypeError(`Cannot read ${secrets.join(" or ")}`), true);
  const [error, isFatal] = report.mock.lastCall;
  expect([error.name, isFatal]).toEqual(["TypeError", true]);
  expect(error.message).toBe(`Cannot read ${secrets.map(() => "[hidden]").join(" or ")}`);
  expect(error.stack).toContain("crash-reports.test");
  for (const secret of secrets) expect(error.stack).not.toContain(secret);
});
