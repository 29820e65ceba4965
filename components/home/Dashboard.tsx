import { memo, useDeferredValue, type ReactElement } from "react";
import { Columns } from "@/components/ui";
import { useTodayFigures } from "@/hooks/useTodayFigures";
import { periodFiguresOf, type PeriodFigures, type Snapshot } from "@/lib/dashboard/period";
import type { TodayFigures } from "@/lib/dashboard/today";
import type { BookFilter } from "@/shared/digest";
import { can } from "@/shared/permissions";
import { ArrearsCard } from "./ArrearsCard";
import { BalanceCard } from "./BalanceCard";
import { CollectionsCard } from "./CollectionsCard";
import { CollectorsCard } from "./CollectorsCard";
import type { FigureScope } from "./figureLinks";
import { SplitCard } from "./SplitCard";
import { Stats } from "./Stats";
import { TodayCard } from "./TodayCard";

interface AnalysisProps {
  figures: TodayFigures;
  period: PeriodFigures;
  scope: FigureScope;
  readsAll: boolean;
  hasTeam: boolean;
}

/** Reads nothing but its snapshot, which stands still while another screen covers Home. */
export const Dashboard = memo(function Dashboard({ snapshot, ...filter }: BookFilter & { snapshot: Snapshot }) {
  const { book, today, range } = snapshot;
  const { loans, figures } = useTodayFigures(book, today, filter);
  const period = periodFiguresOf(snapshot, filter);
  const scope = { ...range, ...filter };
  const readsAll = can(book.me, "readAll");
  const hasTeam = book.members.some((member) => member.role === "collector");

  return (
    <>
      <TodayCard book={book} loans={loans} figures={figures} scope={scope} />
      <Stats figures={figures} period={period} scope={scope} withBalances={readsAll} />
      <DeferredAnalysis figures={figures} period={period} scope={scope} readsAll={readsAll} hasTeam={hasTeam} />
    </>
  );
});

/** The charts are most of the drawing and lie below the figures, so a filter answers without waiting for them. */
function DeferredAnalysis(props: AnalysisProps): ReactElement | null {
  const deferred = useDeferredValue<AnalysisProps | null>(props, null);
  return deferred && <Analysis {...deferred} />;
}

const Analysis = memo(function Analysis({ figures, period, scope, readsAll, hasTeam }: AnalysisProps) {
  return (
    <>
      <Columns>
        <CollectionsCard period={period} scope={scope} />
        <ArrearsCard figures={figures} scope={scope} />
      </Columns>
      {readsAll && (
        <Columns>
          <SplitCard totals={period.totals} scope={scope} />
          <BalanceCard balance={period.balance} scope={scope} />
        </Columns>
      )}
      {readsAll && hasTeam && period.collectors.length > 0 && (
        <CollectorsCard results={period.collectors} scope={scope} />
      )}
    </>
  );
});
