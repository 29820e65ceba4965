import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { PERIOD_PRESETS, rangeOf, type Period, type PeriodPreset } from "@/lib/period";
import { Button } from "./Button";
import { Chip, Chips } from "./Chips";
import { DateField } from "./DateField";
import { Column, Row } from "./Layout";
import { Sheet } from "./Sheet";

interface PeriodProps {
  value: Period;
  onChange: (period: Period) => void;
  presets?: readonly PeriodPreset[];
}

export function PeriodChips({ value, onChange, presets = PERIOD_PRESETS }: PeriodProps): ReactElement {
  const { t } = useTranslation();
  const { from, to } = rangeOf(value, useToday());
  const options = presets.map((preset) => ({ value: preset, label: t(`filters.preset.${preset}`) }));
  return (
    <Column gap={space.lg}>
      <Chips<Period> hideLabel label={t("filters.period")} options={options} value={value} onChange={onChange} />
      <Row wrap align="flex-start" gap={space.md}>
        <View style={styles.date}>
          <DateField
            label={t("filters.from")}
            value={from}
            onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
          />
        </View>
        <View style={styles.date}>
          <DateField label={t("filters.to")} value={to} min={from} onChange={(day) => onChange({ from, to: day })} />
        </View>
      </Row>
    </Column>
  );
}

export function PeriodFilter({ value, onChange, presets }: PeriodProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const shown = typeof value === "string" ? t(`filters.preset.${value}`) : format.range(value);
  const close = (): void => setOpen(false);

  function choose(period: Period): void {
    if (typeof period === "string") close();
    onChange(period);
  }

  return (
    <>
      <Chip
        selected
        icon="calendar-outline"
        trailingIcon="chevron-down"
        label={shown}
        accessibilityLabel={`${t("filters.period")}: ${shown}`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        onClose={close}
        title={t("filters.period")}
        footer={<Button label={t("common.done")} onPress={close} />}
      >
        <PeriodChips value={value} onChange={choose} presets={presets} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 220 },
});
