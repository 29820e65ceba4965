import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, TextField, type TextFieldProps } from "@/components/ui";
import { RATE_PERIODS, type RatePeriod } from "@/shared/lending";

export function PercentField(props: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" autoComplete="off" suffix="%" {...props} />;
}

interface RatePeriodChipsProps {
  label: string;
  value: RatePeriod;
  onChange(period: RatePeriod): void;
}

export function RatePeriodChips(props: RatePeriodChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Chips
      {...props}
      hideLabel
      options={RATE_PERIODS.map((value) => ({ value, label: t(`loans.ratePeriod.${value}`) }))}
    />
  );
}
