import "@/global.css";
import "@/lib/polyfills";
import { startCrashReports } from "@/device/crash-reports";
import { ShareWatcher } from "@/features/share/share-watcher";
import { AppFrame } from "@/features/shell/app-frame";
import { GuardedStack } from "@/features/shell/guarded-stack";

startCrashReports();

export default function RootLayout() {
  return (
    <AppFrame>
      <GuardedStack />
      <ShareWatcher />
    </AppFrame>
  );
}
