import { router, useLocalSearchParams } from "expo-router";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  AreaFilter,
  CollectorFilter,
  EmptyState,
  ErrorState,
  FilterBar,
  IconButton,
  List,
  LoadingState,
  Screen,
  SearchField,
  Tabs,
} from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useLoanList, type LoanList } from "@/hooks/useLoanList";
import { errorText } from "@/lib/i18n/errorText";
import { LOAN_TABS, type LoanTab } from "@/lib/loans/list";
import type { BookFilter } from "@/shared/digest";
import { can } from "@/shared/permissions";
import { LoanCard } from "./LoanCard";

interface LoansProps extends LoanList, BookFilter {
  tab: LoanTab;
  search: string;
  onSearch(search: string): void;
}

/** Being covered by a loan's page changes none of its props, so that page does not wait for the list. */
const Loans = memo(function Loans(props: LoansProps) {
  const { t } = useTranslation();
  const { loans, isFiltered, isLoading, failure, tab, search, onSearch } = props;
  const lends = useBook((book) => can(book.me, "lend"));
  const add = { icon: "add", label: t("loans.new"), onPress: () => router.push("/loans/new") } as const;

  const tabs = LOAN_TABS.map((value) => ({
    value,
    label: t(`loans.list.tab.${value}`),
    count: value === tab && !isLoading ? loans.length : undefined,
  }));
  const header = (
    <>
      <Tabs options={tabs} value={tab} onChange={(status) => router.setParams({ status })} />
      <SearchField label={t("loans.list.search")} value={search} onChangeText={onSearch} />
      <FilterBar>
        <AreaFilter value={props.areaId} onChange={(areaId) => router.setParams({ areaId })} />
        <CollectorFilter value={props.collectorId} onChange={(collectorId) => router.setParams({ collectorId })} />
      </FilterBar>
    </>
  );

  function empty(): ReactElement {
    if (isLoading) return <LoadingState />;
    if (failure) return <ErrorState message={errorText(failure.error, t)} onRetry={failure.refetch} />;
    if (isFiltered) {
      return <EmptyState icon="search" title={t("loans.list.noMatch")} message={t("loans.list.noMatchHint")} />;
    }
    const action = lends && tab === "open" ? add : undefined;
    return <EmptyState icon="document-text-outline" title={t(`loans.list.empty.${tab}`)} action={action} />;
  }

  return (
    <Screen title={t("loans.title")} scroll={false} actions={lends && <IconButton variant="primary" {...add} />}>
      <List
        columns
        data={loans}
        keyOf={(loan) => loan.id}
        renderItem={(loan) => <LoanCard summary={loan} showClient />}
        header={header}
        empty={empty()}
      />
    </Screen>
  );
});

export function LoansScreen(): ReactElement {
  const { status, areaId, collectorId } = useLocalSearchParams<{
    status?: string;
    areaId?: string;
    collectorId?: string;
  }>();
  const [search, setSearch] = useState("");
  const tab = LOAN_TABS.find((name) => name === status) ?? "open";
  const filter = { areaId, collectorId };
  return <Loans {...useLoanList(tab, search, filter)} {...filter} tab={tab} search={search} onSearch={setSearch} />;
}
