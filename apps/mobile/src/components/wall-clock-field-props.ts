import type { FieldLabels } from "./field";

/** Values are the city's wall clock, `YYYY-MM-DD` or `HH:mm`, whatever zone the device is in. */
export interface WallClockFieldProps extends FieldLabels {
  value: string | null;
  onChange: (value: string | null) => void;
  /** The earliest date on offer. */
  min?: string;
  /** Offers to clear the value. */
  optional?: boolean;
}
