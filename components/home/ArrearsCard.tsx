import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { AGES, type Age } from "@/lib/dashboard/figures";
import type { TodayFigures } from "@/lib/dashboard/today";
import { Bars } from "./Bars";
import { openFigure, type FigureScope } from "./figureLinks";

const TICKS = Object.values(AGES).map(([least, most]) => (most === Infinity ? `${least}+` : `${least}–${most}`));

export function ArrearsCard({ figures, scope }: { figures: TodayFigures; scope: FigureScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bars = (Object.keys(AGES) as Age[]).map((age) => ({
    amount: figures[age].amount,
    title: t(`home.figure.${age}`),
    detail: t("home.loans", { count: figures[age].loans, number: format.number(figures[age].loans) }),
    onOpen: () => openFigure(age, scope),
  }));
  const amounts = bars.map((bar) => bar.amount);

  return (
    <Section title={t("home.arrears")} icon="hourglass" tone="danger">
      {figures.overdue.amount > 0 ? (
        <Bars
          label={t("home.arrears")}
          bars={bars}
          ticks={TICKS}
          tone="danger"
          initial={amounts.indexOf(Math.max(...amounts))}
        />
      ) : (
        <Text tone="muted">{t("home.noArrears")}</Text>
      )}
    </Section>
  );
}
