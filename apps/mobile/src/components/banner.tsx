import { View } from "react-native";
import { twMerge } from "tailwind-merge";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

const INK = {
  normal: "text-foreground",
  success: "text-success",
  warning: "text-warning",
  danger: "text-danger",
};

interface BannerProps {
  icon: IconName;
  title: string;
  note?: string;
  tone?: keyof typeof INK;
  onPress?: () => void;
  className?: string;
}

/** A line of news or an offer above a screen's content. */
export function Banner({ icon, title, note, tone = "normal", onPress, className }: BannerProps) {
  const box = twMerge(
    "min-h-11 flex-row items-center gap-3 rounded-3xl border border-border px-3.5 py-2.5",
    className,
  );
  const content = (
    <>
      <Icon name={icon} size={18} className={INK[tone]} />
      <View className="flex-1">
        <Text kind="label" tone={tone}>
          {title}
        </Text>
        {!!note && (
          <Text kind="note" tone="muted">
            {note}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touch
      aria-label={note ? `${title}. ${note}` : title}
      onPress={() => onPress()}
      className={box}
    >
      {content}
      <Icon name="chevron-forward" size={16} className="text-muted" />
    </Touch>
  ) : (
    <View role={tone === "danger" ? "alert" : "status"} className={box}>
      {content}
    </View>
  );
}
