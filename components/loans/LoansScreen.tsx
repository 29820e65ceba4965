import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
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
import { useLoanList } from "@/hooks/useLoanList";
import { errorText } from "@/lib/i18n/errorText";
import { LOAN_TABS } from "@/lib/loans/list";
import { can } from "@/shared/permissions";
import { LoanCard } from "./LoanCard";

export function LoansScreen(): ReactElement {
  const { t } = useTranslation();
  const { status, ...filter } = useLocalSearchParams<{ status?: string; areaId?: string; collectorId?: string }>();
  const lends = useBook((book) => can(book.me, "lend"));
  const [search, setSearch] = useState("");
  const tab = LOAN_TABS.find((name) => name === status) ?? "open";
  const { loans, isFiltered, isLoading, error, refetch } = useLoanList(tab, search, filter);
  const add = { icon: "add", label: t("loans.new"), onPress: () => router.push("/loans/new") } as const;

  const tabs = LOAN_TABS.map((value) => ({
    value,
    label: t(`loans.list.tab.${value}`),
    count: value === tab && !isLoading ? loans.length : undefined,
  }));
  const header = (
    <>
      <Tabs options={tabs} value={tab} onChange={(chosen) => router.setParams({ status: chosen })} />
      <SearchField label={t("loans.list.search")} value={search} onChangeText={setSearch} />
      <FilterBar>
        <AreaFilter value={filter.areaId} onChange={(areaId) => router.setParams({ areaId })} />
        <CollectorFilter value={filter.collectorId} onChange={(collectorId) => router.setParams({ collectorId })} />
      </FilterBar>
    </>
  );

  function empty(): ReactElement {
    if (isLoading) return <LoadingState />;
    if (error) return <ErrorState message={errorText(error, t)} onRetry={refetch} />;
    if (isFiltered)
      return <EmptyState icon="search" title={t("loans.list.noMatch")} message={t("loans.list.noMatchHint")} />;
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
}
