import { Screen } from "@/components/screen";

export default function SearchRoute() {
  return <Screen tab title="Search" />;
}
