import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, DateField, IconButton, Row } from "@/components/ui";
import { addDays } from "@/shared/days";
import type { Day } from "@/shared/primitives";

export function DayPicker({ day, today, onChange }: { day: Day; today: Day; onChange(day: Day): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row align="flex-end" style={styles.picker}>
      <Column grow>
        <DateField label={t("cash.day")} value={day} max={today} onChange={onChange} />
      </Column>
      <IconButton icon="chevron-back" label={t("cash.previousDay")} onPress={() => onChange(addDays(day, -1))} />
      <IconButton
        icon="chevron-forward"
        label={t("cash.nextDay")}
        disabled={day >= today}
        onPress={() => onChange(addDays(day, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { maxWidth: 420 },
});
