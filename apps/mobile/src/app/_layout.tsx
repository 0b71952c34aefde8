import "@/global.css";
import "@/lib/polyfills";
import { ShareWatcher } from "@/features/share/share-watcher";
import { AppFrame } from "@/features/shell/app-frame";
import { GuardedStack } from "@/features/shell/guarded-stack";

export default function RootLayout() {
  return (
    <AppFrame>
      <GuardedStack />
      <ShareWatcher />
    </AppFrame>
  );
}
