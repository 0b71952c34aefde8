import { observer } from "mobx-react-lite";
import { View } from "react-native";
import { Banner } from "@/components/banner";
import { QuizBanner } from "@/components/quiz-banner";
import { Text } from "@/components/text";
import { plural } from "@/lib/plural";
import { Browse } from "./browse";
import { isBlank } from "./criteria";
import type { Shown } from "./finder";

export const ResultsHeader = observer(function ResultsHeader({ shown }: { shown: Shown }) {
  const { criteria, total, left_out } = shown;
  const isBrowsing = isBlank(criteria);
  return (
    <View className="gap-3 px-4 pb-1 pt-1">
      <QuizBanner />
      {isBrowsing && <Browse />}
      {left_out.length > 0 && (
        <Banner
          icon="information-circle-outline"
          title={`Near matches, without ${left_out.map((word) => `“${word}”`).join(", ")}`}
          note="Nothing matches every word."
        />
      )}
      {total > 0 && (
        <Text
          role="status"
          aria-live="polite"
          kind="note"
          tone="muted"
          className="px-1 font-medium"
        >
          {isBrowsing ? "Coming up" : plural(total, "result")}
        </Text>
      )}
    </View>
  );
});
