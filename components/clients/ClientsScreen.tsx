import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AreaFilter, Button, EmptyState, FilterBar, IconButton, List, Screen, SearchField } from "@/components/ui";
import { useAddClient } from "@/hooks/useAddClient";
import { useBook } from "@/hooks/useBook";
import { useClientList } from "@/hooks/useClientList";
import { useFormat } from "@/hooks/useFormat";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import { ClientCard } from "./ClientCard";

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { areaId, search = "" } = useLocalSearchParams<{ areaId?: Id; search?: string }>();
  const [query, setQuery] = useState(search);
  const { shown, total, openLoans } = useClientList(query, areaId);
  const mayAdd = useBook((book) => can(book.me, "lend"));
  const addClient = useAddClient(areaId);

  function showEveryone(): void {
    setQuery("");
    router.setParams({ areaId: undefined });
  }

  return (
    <Screen
      title={t("clients.title")}
      subtitle={
        total > 0 ? t("clients.count", { count: shown.length, number: format.number(shown.length) }) : undefined
      }
      actions={mayAdd && <IconButton icon="add" variant="primary" label={t("clients.add")} onPress={addClient} />}
      scroll={total === 0}
    >
      {total === 0 ? (
        <NoClients onAdd={addClient} />
      ) : (
        <List
          data={shown}
          keyOf={(client) => client.id}
          renderItem={(client) => <ClientCard client={client} loans={openLoans.get(client.id)} />}
          extraData={openLoans}
          columns
          header={
            <>
              <SearchField label={t("clients.search")} value={query} onChangeText={setQuery} />
              <FilterBar>
                <AreaFilter value={areaId} onChange={(id) => router.setParams({ areaId: id })} />
              </FilterBar>
            </>
          }
          empty={
            <EmptyState
              icon="search"
              title={t("clients.noMatch.title")}
              message={t("clients.noMatch.message")}
              action={{ label: t("clients.noMatch.clear"), onPress: showEveryone }}
            />
          }
        />
      )}
    </Screen>
  );
}

function NoClients({ onAdd }: { onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);

  if (!can(me, "lend")) {
    const message = me.role === "viewer" ? t("clients.noneYet.viewer") : t("clients.noneYet.collector");
    return <EmptyState icon="people" title={t("clients.noneYet.title")} message={message} />;
  }
  return (
    <EmptyState
      icon="people"
      title={t("clients.noneYet.title")}
      message={t("clients.empty.message")}
      action={{ label: t("clients.empty.title"), icon: "add", onPress: onAdd }}
    >
      {can(me, "manage") && (
        <Button variant="ghost" label={t("clients.empty.import")} onPress={() => router.push("/import")} />
      )}
    </EmptyState>
  );
}
