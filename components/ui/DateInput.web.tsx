import { useState, type CSSProperties, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors, fonts } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { daySchema } from "@/shared/primitives";
import type { DateInputProps } from "./DateInput";
import { FieldError, fieldStyles } from "./Field";
import { Text } from "./Text";

/** The form gets only days that it allows. Anything else stays in the field with its error, and holds back a save. */
export function DateInput({ label, value, onChange, min, max, invalid }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(value ?? "");
  const [focused, setFocused] = useState(false);
  // A half-typed date reads as "", like an empty field.
  const [halfTyped, setHalfTyped] = useState(false);

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setText(value ?? "");
    setHalfTyped(false);
  }

  function problemWith(day: string): string | undefined {
    if (!daySchema.safeParse(day).success) return t("invalid.date");
    if (min && day < min) return t("invalid.tooEarly", { day: format.day(min) });
    if (max && day > max) return t("invalid.tooLate", { day: format.day(max) });
    return undefined;
  }

  function offer(day: string): void {
    setText(day);
    if (day !== value && !problemWith(day)) onChange(day);
  }

  const refused = halfTyped || text !== (value ?? "");
  // Typed digit by digit, a date passes through years such as 0002.
  const stillTyping = focused && !daySchema.safeParse(text).success;
  const problem = refused && !stillTyping ? (problemWith(text) ?? t("invalid.value")) : undefined;

  return (
    <>
      <View style={[fieldStyles.box, focused && fieldStyles.focused, (invalid || !!problem) && fieldStyles.invalid]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={invalid || !!problem}
          data-refused={refused || undefined}
          value={text}
          min={min}
          max={max ?? "2199-12-31"}
          onFocus={() => setFocused(true)}
          onBlur={({ target }) => {
            setFocused(false);
            setHalfTyped(target.validity.badInput);
            // The allowed range may have moved since it was typed.
            offer(target.value);
          }}
          onChange={({ target }) => {
            setHalfTyped(false);
            offer(target.value);
          }}
          style={inputStyle}
        />
        {/* The browser orders day and month by its own language, which may not be the app's. */}
        {value && !refused ? <Text variant="small">{format.shortDay(value)}</Text> : null}
      </View>
      <FieldError message={problem} />
    </>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: "none",
  fontFamily: fonts.regular,
  fontSize: 16,
  color: colors.ink,
};
