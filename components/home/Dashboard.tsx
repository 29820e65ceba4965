import { memo } from "react";
import { Columns } from "@/components/ui";
import { periodFiguresOf, type Snapshot } from "@/lib/dashboard/period";
import { loansToday, todayFiguresOf } from "@/lib/dashboard/today";
import { scopeOf, type BookFilter } from "@/shared/digest";
import { can } from "@/shared/permissions";
import { ArrearsCard } from "./ArrearsCard";
import { BalanceCard } from "./BalanceCard";
import { CollectionsCard } from "./CollectionsCard";
import { CollectorsCard } from "./CollectorsCard";
import { SplitCard } from "./SplitCard";
import { Stats } from "./Stats";
import { TodayCard } from "./TodayCard";

/** Reads nothing but its snapshot, which stands still while another screen covers Home. */
export const Dashboard = memo(function Dashboard({ snapshot, ...filter }: BookFilter & { snapshot: Snapshot }) {
  const { book, today, range } = snapshot;
  const loans = loansToday(book, today, scopeOf(filter, book.members));
  const figures = todayFiguresOf(loans, today);
  const period = periodFiguresOf(snapshot, filter);
  const scope = { ...range, ...filter };
  const readsAll = can(book.me, "readAll");
  const hasTeam = book.members.some((member) => member.role === "collector");

  return (
    <>
      <TodayCard book={book} loans={loans} figures={figures} scope={scope} />
      <Stats figures={figures} period={period} scope={scope} withBalances={readsAll} />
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
