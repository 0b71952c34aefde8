import Ionicons from "@expo/vector-icons/Ionicons";
import { withUniwind } from "uniwind";

export type IconName = keyof typeof Ionicons.glyphMap;

const Glyph = withUniwind(Ionicons);

interface IconProps {
  name: IconName;
  size?: number;
  /** A text colour class. */
  className?: string;
}

export function Icon({ name, size = 20, className = "text-foreground" }: IconProps) {
  return <Glyph name={name} size={size} className={className} aria-hidden />;
}
