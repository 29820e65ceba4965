import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  EmptyState,
  ErrorState,
  FilterBar,
  List,
  ListRow,
  LoadingState,
  PeriodFilter,
  Row,
  Screen,
  Tabs,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { usePeriod } from "@/hooks/usePeriod";
import { useToday } from "@/hooks/useToday";
import { readCashBook } from "@/lib/cash/cashBook";
import type { JudgedClose } from "@/lib/cash/closes";
import { handedIn } from "@/lib/cash/count";
import { nameOf, verdictNote } from "@/lib/cash/statement";
import { cashLineOf } from "@/shared/cashLines";
import { can } from "@/shared/permissions";
import type { CashEntry, CashEntryKind } from "@/shared/records";
import { CashBookSummary } from "./CashBookSummary";
import { CashEntrySheet } from "./CashEntrySheet";
import { CashGate } from "./CashGate";
import { CashLineRow } from "./CashLineRow";
import { openCashDay } from "./dayLinks";
import { VoidEntrySheet } from "./VoidEntrySheet";

const TABS = ["entries", "closes"] as const;
const OWNERS_ENTRIES = ["capitalIn", "capitalOut", "overhead"] as const;

export function CashBookScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CashGate title={t("cashBook.title")}>
      <PeriodsCash />
    </CashGate>
  );
}

function PeriodsCash(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { me, members } = useBook((book) => ({ me: book.me, members: book.members }));
  const { period, setPeriod, range } = usePeriod("thisMonth");
  const { data, error, refetch } = useBookQuery(["cashBook", range], (store) => readCashBook(store, range), {
    keepPrevious: true,
  });
  const [tab, setTab] = useState<(typeof TABS)[number]>("entries");
  const [adding, setAdding] = useState<CashEntryKind>();
  const [voiding, setVoiding] = useState<CashEntry>();
  const isOwner = can(me, "manage");

  function entryRow(entry: CashEntry): ReactElement | null {
    const line = cashLineOf(entry);
    const when = `${format.shortDay(entry.day)} · ${nameOf(members, entry.memberId)}`;
    return line ? (
      <CashLineRow line={{ ...line, entry }} when={when} unsigned={entry.kind === "float"} onVoid={setVoiding} />
    ) : null;
  }

  function closeRow({ close, ...verdict }: JudgedClose): ReactElement {
    const { message, tone } = verdictNote(verdict, { t, format });
    const details = [format.shortDay(close.day), message, !close.confirmed && t("cash.state.closed")];
    return (
      <Card white>
        <ListRow
          title={nameOf(members, close.memberId)}
          subtitle={details.filter(Boolean).join(" · ")}
          icon={verdict.difference === 0 ? "checkmark-circle" : "alert-circle"}
          tone={tone}
          value={format.money(handedIn(close))}
          onPress={isOwner ? () => openCashDay(close) : undefined}
        />
      </Card>
    );
  }

  const header = (
    <Column gap={space.lg}>
      <FilterBar>
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBar>
      {isOwner && (
        <Row wrap>
          {OWNERS_ENTRIES.map((kind) => (
            <Button
              key={kind}
              label={t(`cash.add.${kind}`)}
              variant="secondary"
              small
              grow
              onPress={() => setAdding(kind)}
            />
          ))}
        </Row>
      )}
      {data && <CashBookSummary cashBook={data} />}
      {data && (
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`cashBook.${value}`), count: data[value].length }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </Column>
  );
  const waiting = error ? <ErrorState onRetry={refetch} /> : <LoadingState />;

  return (
    <Screen title={t("cashBook.title")} subtitle={format.range(range)} scroll={false}>
      <List<CashEntry | JudgedClose>
        data={data?.[tab] ?? []}
        keyOf={(row) => ("close" in row ? row.close.id : row.id)}
        header={header}
        renderItem={(row) => ("close" in row ? closeRow(row) : entryRow(row))}
        empty={
          data ? (
            <EmptyState icon="book-outline" title={t(`cashBook.none.${tab}`)} message={t(`cashBook.noneHint.${tab}`)} />
          ) : (
            waiting
          )
        }
      />
      {adding && <CashEntrySheet kind={adding} memberId={me.id} day={today} onClose={() => setAdding(undefined)} />}
      {voiding && <VoidEntrySheet entry={voiding} onClose={() => setVoiding(undefined)} />}
    </Screen>
  );
}
