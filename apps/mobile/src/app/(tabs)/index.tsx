import { Screen } from "@/components/screen";

export default function HomeRoute() {
  return <Screen tab title="Home" />;
}
