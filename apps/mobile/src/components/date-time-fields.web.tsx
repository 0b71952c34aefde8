import { useUniwind } from "uniwind";
import { fieldBox, FieldFrame } from "./field";
import type { WallClockFieldProps } from "./wall-clock-field-props";

/** The browser's own pickers, whose values are already wall-clock text. */
function WallClockField(props: WallClockFieldProps & { mode: "date" | "time" }) {
  const { mode, value, onChange, min, optional, ...labels } = props;
  const { theme } = useUniwind();
  return (
    <FieldFrame {...labels}>
      <input
        type={mode}
        aria-label={labels.label}
        value={value ?? ""}
        min={min}
        max={mode === "date" ? "9999-12-31" : undefined}
        required={!optional}
        onChange={(event) => onChange(event.target.value || null)}
        style={{ colorScheme: theme }}
        className={fieldBox({
          unsure: labels.unsure,
          invalid: !!labels.error,
          className: "w-full min-w-0",
        })}
      />
    </FieldFrame>
  );
}

export const DateField = (props: WallClockFieldProps) => <WallClockField mode="date" {...props} />;
export const TimeField = (props: WallClockFieldProps) => <WallClockField mode="time" {...props} />;
