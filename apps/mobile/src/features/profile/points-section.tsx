import { router } from "expo-router";
import { Row, RowGroup } from "@/components/rows";
import { TierProgress } from "./tier-progress";

export function PointsSection() {
  return (
    <RowGroup>
      <TierProgress />
      <Row icon="time-outline" title="Tiers and history" onPress={() => router.push("/points")} />
    </RowGroup>
  );
}
