import { router } from "expo-router";
import { Button } from "@/components/button";
import { Screen } from "@/components/screen";
import { EmptyState } from "@/components/states";

export function NotFoundScreen() {
  return (
    <Screen title="">
      <EmptyState icon="compass-outline" title="Nothing here" note="This link leads nowhere.">
        <Button label="Go to Home" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
