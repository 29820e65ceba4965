import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
}

export function Stepper({ label, hint, value, onChange, min = 0, max = Infinity }: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="group" aria-label={label}>
      <Column grow gap={2}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      <IconButton
        icon="remove"
        label={t("ui.decrease", { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t("ui.increase", { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 30, flexShrink: 0 },
});
