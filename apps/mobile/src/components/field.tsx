import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { twMerge } from "tailwind-merge";
import { tv } from "tailwind-variants";
import { withUniwind } from "uniwind";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

export interface FieldLabels {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Marks a value that needs a second look. */
  unsure?: boolean;
  className?: string;
}

export const fieldBox = tv({
  base: "min-h-12 rounded-field border border-field-border bg-field px-3 font-normal text-[16px] text-foreground focus:border-foreground web:outline-none",
  variants: { unsure: { true: "border-warning" }, invalid: { true: "border-danger" } },
});

/** A label above any control, and its error or hint below. */
export function FieldFrame(props: FieldLabels & { children: ReactNode }) {
  const { label, error, hint, unsure, className, children } = props;
  return (
    <View className={twMerge("gap-1.5", className)}>
      <Text kind="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" kind="small" tone="danger">
          {error}
        </Text>
      ) : (
        !!hint && (
          <Text kind="note" tone={unsure ? "warning" : "muted"}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const SheetInput = withUniwind(BottomSheetTextInput);

export function Field(props: FieldLabels & TextInputProps) {
  const { label, error, hint, unsure, className, ...input } = props;
  // A sheet only rises above the keyboard for its own kind of input.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== "web";
  const Input = inSheet ? SheetInput : TextInput;
  return (
    <FieldFrame {...{ label, error, hint, unsure, className }}>
      <Input
        aria-label={label}
        placeholderTextColorClassName="accent-muted"
        textAlignVertical={input.multiline ? "top" : "center"}
        className={fieldBox({
          unsure,
          invalid: !!error,
          className: input.multiline && "min-h-24 py-3",
        })}
        {...input}
      />
    </FieldFrame>
  );
}

interface ChoiceFieldProps extends FieldLabels {
  value: string | null;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a Field, and opens a picker. */
export function ChoiceField({ value, placeholder, icon, onPress, ...labels }: ChoiceFieldProps) {
  return (
    <FieldFrame {...labels}>
      <Touch
        aria-label={`${labels.label}: ${value || placeholder}`}
        onPress={onPress}
        className={fieldBox({
          unsure: labels.unsure,
          invalid: !!labels.error,
          className: "flex-row items-center gap-2 py-2",
        })}
      >
        <Text tone={value ? "normal" : "muted"} className="flex-1 text-[16px]">
          {value || placeholder}
        </Text>
        <Icon name={icon ?? "chevron-down"} size={18} className="text-muted" />
      </Touch>
    </FieldFrame>
  );
}
