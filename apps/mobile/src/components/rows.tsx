import { Separator } from "heroui-native/separator";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touch } from "./touch";

interface RowGroupProps {
  label?: string;
  /** A muted line under the group. */
  note?: string;
  children: ReactNode;
}

/** Rows on one surface, with a hairline between each two. */
export function RowGroup({ label, note, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {!!label && <GroupLabel>{label}</GroupLabel>}
      <View className="overflow-hidden rounded-3xl bg-surface">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <Separator className="ml-4 h-px bg-separator" />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!note && (
        <Text kind="note" tone="muted" className="px-1">
          {note}
        </Text>
      )}
    </View>
  );
}

export function GroupLabel({ children }: { children: string }) {
  return (
    <Text role="heading" kind="note" tone="muted" className="px-1 font-medium">
      {children}
    </Text>
  );
}

interface RowProps {
  title: string;
  note?: string | null;
  icon?: IconName;
  /** In place of the icon, such as an avatar. */
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  /** In place of the chevron. It may hold buttons of its own. */
  trailing?: ReactNode;
  /** Makes the row a checkbox or, with `single`, a radio button. */
  checked?: boolean;
  single?: boolean;
  /** Cuts the title and note to one line each, or more at large text. */
  clipped?: boolean;
  danger?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps) {
  const { title, note, icon, leading, value, trailing, checked, single, danger, onPress } = props;
  const isChoice = checked !== undefined;
  const { fontScale } = useWindowDimensions();
  const lines = props.clipped ? Math.round(Math.max(fontScale, 1)) : undefined;
  const layout = `min-h-13 flex-1 flex-row items-center gap-3 py-2.5 pl-4 ${trailing ? "pr-2" : "pr-4"}`;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} className={danger ? "text-danger" : "text-muted"} />)}
      <View className="flex-1 gap-0.5">
        <Text tone={danger ? "danger" : "normal"} numberOfLines={lines}>
          {title}
        </Text>
        {!!note && (
          <Text kind="note" tone="muted" numberOfLines={lines}>
            {note}
          </Text>
        )}
      </View>
      {!!value && (
        <Text tone="muted" className="max-w-[60%] text-right">
          {value}
        </Text>
      )}
      {isChoice && <CheckMark checked={checked} />}
      {onPress && !isChoice && !trailing && !danger && (
        <Icon name="chevron-forward" size={16} className="text-muted" />
      )}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Touch
          role={isChoice ? (single ? "radio" : "checkbox") : "button"}
          aria-checked={checked}
          aria-label={[title, note, value].filter(Boolean).join(", ")}
          disabled={props.disabled}
          onPress={() => onPress()}
          className={layout}
        >
          {content}
        </Touch>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {!!trailing && <View className="flex-row items-center gap-1 py-1 pr-3">{trailing}</View>}
    </View>
  );
}

export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} className="text-muted" />
  );
}
