import { View } from "react-native";
import { Icon, type IconName } from "@/components/icon";
import { Touch } from "@/components/touch";

interface CornerButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Lies on the top right corner of an image. */
export function CornerButton({ icon, label, onPress }: CornerButtonProps) {
  return (
    <Touch
      aria-label={label}
      onPress={() => onPress()}
      className="absolute right-0 top-0 size-11 items-center justify-center"
    >
      <View className="size-7 items-center justify-center rounded-full bg-scrim">
        <Icon name={icon} size={16} className="text-white" />
      </View>
    </Touch>
  );
}
