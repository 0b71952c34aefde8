import { Screen } from "@/components/screen";

export default function EditorRoute() {
  return <Screen tab title="Editor" />;
}
