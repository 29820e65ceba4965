import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AreaFilter,
  CollectorFilter,
  Column,
  Columns,
  ErrorState,
  FilterBar,
  LoadingState,
  Notice,
  PeriodFilter,
  Screen,
  Section,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { usePeriod } from "@/hooks/usePeriod";
import { readSummary } from "@/lib/documents/reports/collections";
import type { Id } from "@/shared/primitives";
import { ExportRow } from "./ExportRow";
import { CollectedCards, SummaryLists } from "./SummarySections";
import { TotalsTables } from "./TotalsTables";

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const complete = useBook((book) => book.complete);
  const { period, setPeriod, range } = usePeriod("thisMonth");
  const [areaId, setAreaId] = useState<Id>();
  const [collectorId, setCollectorId] = useState<Id>();
  const selection = { range, areaId, collectorId };
  const query = useBookQuery(["report", selection], (store) => readSummary(store, selection), {
    enabled: complete,
    keepPrevious: true,
  });

  function content(): ReactElement {
    const summary = query.data;
    if (!complete) return <LoadingState message={t("reports.incomplete")} />;
    if (query.error) return <ErrorState onRetry={query.refetch} />;
    if (!summary) return <LoadingState />;
    return (
      <>
        <CollectedCards summary={summary} />
        <Section title={t("reports.files.title")}>
          <Column gap={space.lg}>
            <Columns>
              <ExportRow file="collectionsPdf" selection={selection} />
              <ExportRow file="collectionsCsv" selection={selection} />
            </Columns>
            <Columns>
              <ExportRow file="loansCsv" selection={selection} />
              <ExportRow file="movementsCsv" selection={selection} />
            </Columns>
          </Column>
        </Section>
        <SummaryLists summary={summary} />
        {collectorId && <Notice message={t("reports.balance.ofRoute")} />}
        <TotalsTables summary={summary} />
      </>
    );
  }

  return (
    <Screen title={t("reports.title")} subtitle={format.range(range)}>
      <FilterBar>
        <PeriodFilter value={period} onChange={setPeriod} />
        <AreaFilter value={areaId} onChange={setAreaId} />
        <CollectorFilter value={collectorId} onChange={setCollectorId} />
      </FilterBar>
      {content()}
    </Screen>
  );
}
