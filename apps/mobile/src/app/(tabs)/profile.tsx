import { Screen } from "@/components/screen";

export default function ProfileRoute() {
  return <Screen tab title="Profile" />;
}
