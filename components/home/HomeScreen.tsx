import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AdBanner } from "@/components/plan/AdBanner";
import {
  AreaFilter,
  CollectorFilter,
  ErrorState,
  FilterBar,
  LoadingState,
  Notice,
  PeriodFilter,
  Screen,
} from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { usePeriod } from "@/hooks/usePeriod";
import { useSession } from "@/hooks/useSession";
import { useToday } from "@/hooks/useToday";
import { readSnapshot } from "@/lib/dashboard/period";
import { can } from "@/shared/permissions";
import type { Day, Id } from "@/shared/primitives";
import { Dashboard } from "./Dashboard";
import { NoClients, NoLoans } from "./GettingStarted";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const syncNow = useSession((session) => session.syncNow);
  return (
    <Screen title={t("home.title")} subtitle={format.longDay(today)} onRefresh={syncNow}>
      <AdBanner />
      <Figures today={today} />
    </Screen>
  );
}

function Figures({ today }: { today: Day }): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const readsAll = can(me, "readAll");
  const { period, setPeriod, range } = usePeriod(readsAll ? "last30" : "last7");
  const [areaId, setAreaId] = useState<Id>();
  const [collectorId, setCollectorId] = useState<Id>();
  const { data, error, refetch } = useBookQuery(["home", range, today], (store) => readSnapshot(store, range, today), {
    keepPrevious: true,
  });

  if (!data) return error ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  // A business whose clients have all paid and left still has its past to show.
  const neverLent = data.range.to === data.today && data.totals.length === 0 && data.book.loans.size === 0;
  if (neverLent && data.book.complete) return data.book.clients.size > 0 ? <NoLoans /> : <NoClients me={me} />;

  return (
    <>
      <FilterBar>
        <PeriodFilter value={period} onChange={setPeriod} />
        <AreaFilter value={areaId} onChange={setAreaId} />
        <CollectorFilter value={collectorId} onChange={setCollectorId} />
      </FilterBar>
      {!data.book.complete && <Notice message={t("home.copying")} />}
      <Dashboard snapshot={data} areaId={areaId} collectorId={readsAll ? collectorId : me.id} />
    </>
  );
}
