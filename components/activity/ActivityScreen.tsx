import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  ErrorState,
  FilterBar,
  List,
  LoadingState,
  NameFilter,
  PeriodFilter,
  Screen,
} from "@/components/ui";
import { useAuditLog } from "@/hooks/useAuditLog";
import { useBook } from "@/hooks/useBook";
import { usePeriod } from "@/hooks/usePeriod";
import { errorText } from "@/lib/i18n/errorText";
import type { Id } from "@/shared/primitives";
import type { AuditEntry } from "@/shared/records";
import { DeedRow } from "./DeedRow";

function EntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const inBook = useBook((book) => book.clients.has(entry.clientId ?? ""));
  const open = (): void =>
    router.push(
      entry.loanId && entry.action !== "loan.delete" ? `/loans/${entry.loanId}` : `/clients/${entry.clientId}`,
    );
  return (
    <Card white onPress={inBook ? open : undefined}>
      <DeedRow deed={entry} />
    </Card>
  );
}

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const members = useBook((book) => book.members);
  const { period, setPeriod, range } = usePeriod("last7");
  const [memberId, setMemberId] = useState<Id>();
  const log = useAuditLog({ ...range, memberId });
  const error = log.error ? errorText(log.error, t) : undefined;

  const nothingYet = error ? <ErrorState message={error} onRetry={log.refresh} /> : <LoadingState />;
  return (
    <Screen title={t("activity.title")} scroll={false} narrow>
      <List
        data={log.entries ?? []}
        keyOf={(entry) => entry.id}
        renderItem={(entry) => <EntryCard entry={entry} />}
        onRefresh={log.refresh}
        onEndReached={log.hasMore && !error ? log.loadMore : undefined}
        header={
          <>
            <FilterBar>
              <PeriodFilter value={period} onChange={setPeriod} />
              <NameFilter
                label={t("activity.person")}
                allLabel={t("activity.everyone")}
                icon="person-outline"
                items={members}
                value={memberId}
                onChange={setMemberId}
              />
            </FilterBar>
            {log.entries && !log.moreFailed && <ErrorNotice message={error} />}
          </>
        }
        empty={
          log.entries ? (
            <EmptyState icon="time-outline" title={t("activity.empty")} message={t("activity.emptyHint")} />
          ) : (
            nothingYet
          )
        }
        footer={
          log.hasMore ? (
            <>
              {log.moreFailed && <ErrorNotice message={error} />}
              <Button label={t("common.showMore")} variant="ghost" busy={log.isFetching} onPress={log.loadMore} />
            </>
          ) : undefined
        }
      />
    </Screen>
  );
}
