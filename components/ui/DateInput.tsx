import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { colors } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Day } from "@/shared/primitives";
import { PickerBox } from "./PickerBox";

export interface DateInputProps {
  label: string;
  value: Day | undefined;
  onChange: (day: Day) => void;
  min?: Day;
  max?: Day;
  invalid: boolean;
}

/** Android's date dialog, or iOS's calendar unfolding under the field. */
export function DateInput({ label, value, onChange, min, max, invalid }: DateInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const shown = value || min || max;
  const choose = (date: Date): void => onChange(lightFormat(date, "yyyy-MM-dd"));
  const picker = {
    value: shown ? parseISO(shown) : new Date(),
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => choose(date),
  };

  function open(): void {
    if (Platform.OS === "android") return DateTimePickerAndroid.open(picker);
    // The calendar reports only changes, so the day that it opens on could not otherwise be chosen.
    if (!value) choose(picker.value);
    setUnfolded(!unfolded);
  }

  return (
    <>
      <PickerBox
        label={label}
        text={value ? format.day(value) : undefined}
        placeholder={t("ui.choose")}
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
      />
      {unfolded && (
        <DateTimePicker
          {...picker}
          mode="date"
          display="inline"
          locale={format.language}
          themeVariant="light"
          accentColor={colors.ink}
        />
      )}
    </>
  );
}
