import { useState } from "react";
import { ChoiceField, type FieldLabels } from "./field";
import { Row, RowGroup } from "./rows";
import { Sheet } from "./sheet";

interface OptionPickerProps<Value extends string> extends FieldLabels {
  /** Each value with the words for it. */
  options: Record<Value, string>;
  value: Value | null;
  placeholder: string;
  onChange: (value: Value) => void;
}

/** A field that picks one of a short list. */
export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>) {
  const { options, value, onChange, ...field } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ChoiceField
        {...field}
        value={value && (options[value] ?? value)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={field.label} onClose={() => setOpen(false)}>
        <RowGroup>
          {(Object.keys(options) as Value[]).map((option) => (
            <Row
              key={option}
              single
              checked={option === value}
              title={options[option]}
              onPress={() => {
                setOpen(false);
                onChange(option);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
