import { Pressable, type PressableProps } from "react-native";
import { twMerge } from "tailwind-merge";

/** Anything tappable that is not a Button: it has a role, and dims while pressed. */
export function Touch({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={twMerge("active:opacity-60", props.disabled && "opacity-40", className)}
      {...props}
    />
  );
}
