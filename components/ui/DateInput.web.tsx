import { useState, type CSSProperties, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors, fonts } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { daySchema } from "@/shared/primitives";
import type { DateInputProps } from "./DateInput";
import { fieldStyles } from "./Field";
import { Text } from "./Text";

export function DateInput({ label, value, onChange, min, max, invalid }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  // A date typed digit by digit passes through years such as 0002, which the form must not see.
  const [typing, setTyping] = useState<string>();
  const [problem, setProblem] = useState<string>();

  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setProblem(undefined);
  }

  function change(day: string): void {
    setTyping((current) => (current === undefined ? current : day));
    if (!daySchema.safeParse(day).success) return;
    if (min && day < min) return setProblem(t("invalid.tooEarly", { day: format.day(min) }));
    if (max && day > max) return setProblem(t("invalid.tooLate", { day: format.day(max) }));
    setProblem(undefined);
    onChange(day);
  }

  return (
    <>
      <View style={[fieldStyles.box, typing !== undefined && fieldStyles.focused, invalid && fieldStyles.invalid]}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={invalid}
          value={typing ?? value ?? ""}
          min={min}
          max={max ?? "2199-12-31"}
          onFocus={() => setTyping(value ?? "")}
          onBlur={() => setTyping(undefined)}
          onChange={(event) => change(event.target.value)}
          style={inputStyle}
        />
      </View>
      {problem ? (
        <Text role="alert" variant="small" tone="danger">
          {problem}
        </Text>
      ) : null}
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
