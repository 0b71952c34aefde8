import { Screen } from "@/components/screen";

export default function SavedRoute() {
  return <Screen tab title="Saved" />;
}
