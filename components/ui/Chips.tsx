import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, space, TOUCH } from "@/constants/theme";
import { tapFeedback } from "@/lib/device/haptics";
import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  hint?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  disabled,
  icon,
  trailingIcon,
  role = "button",
  accessibilityLabel,
}: ChipProps): ReactElement {
  const color = selected ? colors.onInk : colors.ink;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="strong" style={[styles.text, { color }]}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways. */
export function FilterBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

interface ChipsProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  scroll?: boolean;
}

export function Chips<Value>({ options, value, onChange, scroll, ...field }: ChipsProps<Value>): ReactElement {
  const chips = (
    <Row wrap={!scroll} role="radiogroup" aria-label={field.label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return <Field {...field}>{scroll ? <FilterBar>{chips}</FilterBar> : chips}</Field>;
}

interface MultiChipsProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiChips<Value>({ options, values, onChange, ...field }: MultiChipsProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map(({ value, label, icon }) => {
          const selected = values.includes(value);
          const toggle = (): void =>
            onChange(selected ? values.filter((other) => other !== value) : [...values, value]);
          return (
            <Chip
              key={String(value)}
              role="checkbox"
              label={label}
              icon={selected ? "checkmark" : icon}
              selected={selected}
              onPress={toggle}
            />
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: TOUCH / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  text: { fontSize: 14 },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: space.sm, alignItems: "center" },
});
