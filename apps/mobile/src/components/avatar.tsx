import { View } from "react-native";
import { tv } from "tailwind-variants";
import { initialsOf } from "@/lib/initials";
import { Text } from "./text";

const avatar = tv({
  slots: { disc: "items-center justify-center rounded-full bg-default", letters: "font-semibold" },
  variants: {
    size: {
      small: { disc: "size-8", letters: "text-[11px]" },
      medium: { disc: "size-10", letters: "text-[14px]" },
      large: { disc: "size-16", letters: "text-[22px] leading-7" },
    },
  },
});

interface AvatarProps {
  name: string;
  size?: "small" | "medium" | "large";
  className?: string;
}

export function Avatar({ name, size = "medium", className }: AvatarProps) {
  const { disc, letters } = avatar({ size });
  return (
    <View accessible role="img" aria-label={name} className={disc({ className })}>
      <Text allowFontScaling={false} className={letters()}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}
