import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatCard, StatGrid } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { Figure, TodayFigure } from "@/lib/dashboard/figures";
import type { PeriodFigures } from "@/lib/dashboard/period";
import type { TodayFigures } from "@/lib/dashboard/today";
import type { Cents } from "@/shared/primitives";
import { openFigure, type FigureScope } from "./figureLinks";

interface Props {
  figures: TodayFigures;
  period: PeriodFigures;
  scope: FigureScope;
  /** False for a collector, who is shown their work and not the business's worth. */
  withBalances: boolean;
}

export function Stats({ figures, period: { totals, balance }, scope, withBalances }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const stat = (figure: Figure, amount: Cents, hint: string) => ({
    label: t(`home.figure.${figure}`),
    value: format.money(amount),
    hint,
    onPress: () => openFigure(figure, scope),
  });
  const ofLoans = (figure: TodayFigure) =>
    stat(
      figure,
      figures[figure].amount,
      t("home.loans", { count: figures[figure].loans, number: format.number(figures[figure].loans) }),
    );
  const atRisk = figures.atRisk.amount;

  return (
    <StatGrid>
      <StatCard {...ofLoans("overdue")} icon="alert-circle" tone="danger" />
      <StatCard
        {...stat(
          "collected",
          totals.collected,
          t("home.payments", { count: totals.paymentCount, number: format.number(totals.paymentCount) }),
        )}
        icon="checkmark-circle"
        tone="success"
      />
      {withBalances && (
        <>
          <StatCard {...stat("opening", balance.opening, format.day(scope.from))} icon="flag" />
          <StatCard {...ofLoans("outstanding")} icon="briefcase" tone="info" />
          <StatCard {...ofLoans("accrued")} hint={t("home.earnedAndUnpaid")} icon="trending-up" tone="success" />
          <StatCard
            {...stat("atRisk", atRisk, t("home.ofPrincipal", { amount: format.money(atRisk) }))}
            value={format.percent(atRisk && (100 * atRisk) / figures.outstanding.amount, 1)}
            icon="warning"
            tone="warning"
          />
        </>
      )}
      {figures.promised.amount > 0 && <StatCard {...ofLoans("promised")} icon="calendar" tone="promise" />}
      {figures.chargesOwed.amount > 0 && <StatCard {...ofLoans("chargesOwed")} icon="time" tone="warning" />}
    </StatGrid>
  );
}
