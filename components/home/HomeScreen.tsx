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
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { useToday } from "@/hooks/useToday";
import { readSnapshot } from "@/lib/dashboard/period";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import { Dashboard } from "./Dashboard";
import { NoClients, NoLoans } from "./GettingStarted";

export function HomeScreen(): ReactElement {
  const { me, isEmpty } = useBook((book) => ({ me: book.me, isEmpty: book.clients.size === 0 }));
  return (
    <Frame>
      <AdBanner />
      <Figures me={me} hasClients={!isEmpty} />
    </Frame>
  );
}

/** Apart, so that the sync status, which changes with every request, draws nothing else again. */
function Frame({ children }: { children: ReactElement[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { syncNow } = useSyncStatus();
  return (
    <Screen title={t("home.title")} subtitle={format.longDay(useToday())} onRefresh={syncNow}>
      {children}
    </Screen>
  );
}

function Figures({ me, hasClients }: { me: Member; hasClients: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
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
  if (neverLent && data.book.complete) return hasClients ? <NoLoans /> : <NoClients me={me} />;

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
