import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { Card, EmptyState, ErrorState, List, ListRow, LoadingState, Screen, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { FIGURES, isOfToday } from "@/lib/dashboard/figures";
import { readFigureRows, type FigureQuery, type FigureRow } from "@/lib/dashboard/lists";
import { daySchema, idSchema } from "@/shared/primitives";

const querySchema = z.object({
  figure: z.enum(FIGURES),
  from: daySchema,
  to: daySchema,
  areaId: idSchema.optional(),
  collectorId: idSchema.optional(),
});

/** The list behind one of Home's figures. */
export function FigureScreen(): ReactElement {
  const { data: query } = querySchema.safeParse(useLocalSearchParams());
  return query ? <FigureList query={query} /> : <Redirect href="/home" />;
}

function FigureList({ query }: { query: FigureQuery }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [percentRead, setPercentRead] = useState(0);
  const { data, error, refetch } = useBookQuery(["figure", query, today], async (store) => {
    const rows = await readFigureRows(store, query, today, (share) => setPercentRead(Math.floor(share * 20) * 5));
    return { rows, total: rows.reduce((sum, row) => sum + row.amount, 0) };
  });
  const filters = useBook(({ areas, members }) =>
    [...areas, ...members].filter(({ id }) => id === query.areaId || id === query.collectorId).map(({ name }) => name),
  );
  const when = isOfToday(query.figure) ? format.day(today) : format.range(query);

  return (
    <Screen title={t(`home.figure.${query.figure}`)} back="/home" scroll={false} narrow>
      {error ? <ErrorState onRetry={refetch} /> : null}
      {!data && !error && <LoadingState message={t("home.list.reading", { percent: format.percent(percentRead) })} />}
      {data && (
        <List
          data={data.rows}
          keyOf={(row) => row.id}
          header={
            <Card edge="ink">
              <Text variant="figure">{format.money(data.total)}</Text>
              <Text tone="muted">
                {[
                  t("home.list.rows", { count: data.rows.length, number: format.number(data.rows.length) }),
                  when,
                  ...filters,
                ].join(" · ")}
              </Text>
            </Card>
          }
          renderItem={(row) => <Share row={row} />}
          empty={<EmptyState icon="file-tray-outline" title={t("home.list.none")} message={t("home.list.noneHint")} />}
        />
      )}
    </Screen>
  );
}

function Share({ row: { id, loanId, clientName, amount, about } }: { row: FigureRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isPayment = "line" in about && about.line.kind === "payment";

  function details(): (string | false)[] {
    if ("standing" in about) {
      const { paidCount, count, daysLate } = about.standing;
      return [
        t("home.list.paidOf", { paid: paidCount, all: count }),
        daysLate > 0 && t("home.list.late", { count: daysLate }),
      ];
    }
    if ("line" in about) {
      const { day, kind, tender } = about.line;
      return [format.day(day), t(`documents.entry.${kind}`), tender === "transfer" && t("cash.lines.transfer")];
    }
    return [t("home.list.loanOf", { amount: format.money(about.principal), day: format.day(about.startDate) })];
  }

  return (
    <Card white>
      <ListRow
        title={clientName}
        subtitle={details().filter(Boolean).join(" · ")}
        value={format.money(amount)}
        onPress={() => router.push(isPayment ? `/receipts/${loanId}/${id}` : `/loans/${loanId}`)}
      />
    </Card>
  );
}
