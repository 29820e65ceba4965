import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Column, Columns, Icon, ProgressBar, Row, Text, Touchable } from "@/components/ui";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { nextDueDay, type LoansToday, type TodayFigures } from "@/lib/dashboard/today";
import type { Book } from "@/lib/store/types";
import { can } from "@/shared/permissions";
import { FigureInset } from "./FigureLink";
import { openFigure, type FigureScope } from "./figureLinks";

interface Props {
  book: Book;
  loans: LoansToday;
  figures: TodayFigures;
  scope: FigureScope;
}

export function TodayCard({ book, loans, figures, scope }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { areaId, collectorId } = scope;
  const due = figures.dueToday.amount;
  const paidOfDue = due - figures.stillDue.amount;
  const paidAhead = figures.paidToday.amount - paidOfDue;
  const nextDay = due === 0 ? nextDueDay(loans) : undefined;
  const openRoute = () =>
    router.navigate({ pathname: "/route", params: { ...(areaId && { areaId }), ...(collectorId && { collectorId }) } });

  return (
    <Card white>
      <Columns>
        <Column>
          <Touchable style={styles.headline} onPress={() => openFigure("dueToday", scope)}>
            <Column grow gap={2}>
              <Text variant="label">{t("home.figure.dueToday")}</Text>
              <Text variant="figure">{format.money(due)}</Text>
            </Column>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Touchable>
          {due > 0 ? (
            <>
              <ProgressBar value={paidOfDue / due} label={t("home.figure.dueToday")} tone="success" />
              <Text variant="small">
                {t("home.today.progress", {
                  percent: format.percent(Math.floor((100 * paidOfDue) / due)),
                  done: loans.stops.filter((stop) => stop.done).length,
                  stops: loans.stops.length,
                })}
              </Text>
            </>
          ) : (
            <Text tone="muted">
              {t("home.today.nothing")} {nextDay && t("home.today.next", { day: format.day(nextDay) })}
            </Text>
          )}
          {paidAhead > 0 && <Text variant="small">{t("home.today.ahead", { amount: format.money(paidAhead) })}</Text>}
        </Column>
        <Column gap={space.md}>
          {loans.stops.length > 0 && (
            <Row wrap>
              <FigureInset
                figure="paidToday"
                scope={scope}
                value={format.money(figures.paidToday.amount)}
                tone="success"
              />
              <FigureInset figure="stillDue" scope={scope} value={format.money(figures.stillDue.amount)} />
            </Row>
          )}
          {can(book.me, "collect") && (
            <Row wrap>
              <Button label={t("home.today.openRoute")} icon="navigate" grow onPress={openRoute} />
              {book.business.tracksCash && (
                <Button label={t("cash.title")} variant="secondary" grow onPress={() => router.navigate("/cash")} />
              )}
            </Row>
          )}
        </Column>
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: space.sm },
});
