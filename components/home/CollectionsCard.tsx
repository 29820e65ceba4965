import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { PeriodFigures } from "@/lib/dashboard/period";
import { weekdayOf } from "@/shared/days";
import { Bars } from "./Bars";
import { openFigure, type FigureScope } from "./figureLinks";

export function CollectionsCard({ period, scope }: { period: PeriodFigures; scope: FigureScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { step, spans, totals } = period;
  const title = t(`home.collectedPer.${step}`);
  const bars = spans.map(({ range, collected, payments }) => ({
    amount: collected,
    title: format.range(range),
    detail: t("home.payments", { count: payments, number: format.number(payments) }),
    onOpen: () => openFigure("collected", { ...scope, ...range }),
  }));
  const ticks =
    step === "day" && spans.length <= 7
      ? spans.map(({ range }) => format.shortWeekday(weekdayOf(range.from)))
      : [scope.from, scope.to].map(step === "day" ? format.shortDay : format.day);

  return (
    <Section title={title} icon="bar-chart" tone="success">
      {totals.collected > 0 ? (
        <Bars
          key={scope.from + scope.to}
          label={title}
          bars={bars}
          ticks={ticks}
          tone="success"
          initial={spans.findLastIndex((span) => span.collected > 0)}
        />
      ) : (
        <Text tone="muted">{t("home.noPayments")}</Text>
      )}
    </Section>
  );
}
