import { memo } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow, ProgressBar, Section, Text } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { PayingHabit } from "@/shared/digest";

function toneOf(shareOnTime: number): Tone {
  return shareOnTime >= 0.8 ? "success" : shareOnTime >= 0.5 ? "warning" : "danger";
}

export const PayingHabitCard = memo(function PayingHabitCard({ habit }: { habit: PayingHabit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { onTime, late, overdue, worstDaysLate, promisesKept, promisesBroken, writtenOff } = habit;
  const judged = onTime + late + overdue;
  const promises = promisesKept + promisesBroken;
  if (judged + promises + writtenOff === 0) return null;

  return (
    <Section title={t("clients.habits.title")} icon="pulse">
      {judged > 0 && (
        <>
          <Text variant="strong">
            {t("clients.habits.share", { percent: format.percent(Math.floor((100 * onTime) / judged)) })}
          </Text>
          <ProgressBar value={onTime / judged} tone={toneOf(onTime / judged)} label={t("clients.habits.onTime")} />
          <InfoRow label={t("clients.habits.onTime")} value={format.number(onTime)} />
          <InfoRow label={t("clients.habits.late")} value={format.number(late)} />
        </>
      )}
      {overdue > 0 && <InfoRow label={t("clients.habits.overdue")} value={format.number(overdue)} tone="danger" />}
      {worstDaysLate > 0 && (
        <InfoRow label={t("clients.habits.longestDelay")} value={t("clients.habits.days", { count: worstDaysLate })} />
      )}
      {promises > 0 && (
        <InfoRow
          label={t("clients.habits.promisesBroken")}
          value={t("route.someOf", { some: promisesBroken, all: promises })}
          tone={promisesBroken > 0 ? "danger" : "ink"}
        />
      )}
      {writtenOff > 0 && (
        <InfoRow label={t("clients.habits.writtenOff")} value={format.money(writtenOff)} tone="danger" />
      )}
    </Section>
  );
});
