import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AreaFilter,
  Chip,
  CollectorFilter,
  Column,
  EmptyState,
  FilterBar,
  Icon,
  List,
  SearchField,
  Text,
  Touchable,
} from "@/components/ui";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { clientMatcher, sortedByName } from "@/lib/search";
import { isOnRouteOf } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Client, Member } from "@/shared/records";

interface Props {
  selected: ReadonlySet<Id>;
  onSelect(selected: ReadonlySet<Id>): void;
  unroutedOnly: boolean;
  onUnroutedOnly(only: boolean): void;
}

const visitorsOf = (client: Client, members: readonly Member[]): Member[] =>
  members.filter((member) => isOnRouteOf(member, client, members));

export function ClientPicker({ selected, onSelect, unroutedOnly, onUnroutedOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const { clients, areas, members } = useBook(({ clients, areas, members }) => ({ clients, areas, members }));
  const [search, setSearch] = useState("");
  const [areaId, setAreaId] = useState<Id>();
  const [collectorId, setCollectorId] = useState<Id>();

  const sorted = useMemo(() => sortedByName(clients.values()), [clients]);
  const shown = useMemo(
    () =>
      sorted
        .filter(clientMatcher(search))
        .filter((client) => !areaId || client.areaId === areaId)
        .filter((client) => !collectorId || visitorsOf(client, members).some(({ id }) => id === collectorId))
        .filter((client) => !unroutedOnly || visitorsOf(client, members).length === 0),
    [sorted, search, areaId, collectorId, unroutedOnly, members],
  );

  function checkbox(group: readonly Client[], content: ReactElement, boxed?: boolean): ReactElement {
    const checked = group.every(({ id }) => selected.has(id));
    function toggle(): void {
      const next = new Set(selected);
      for (const { id } of group) next[checked ? "delete" : "add"](id);
      onSelect(next);
    }
    return (
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={toggle}
        style={[styles.row, boxed && styles.boxed, boxed && checked && styles.checked]}
      >
        <Icon name={checked ? "checkbox" : "square-outline"} size={24} tone={checked ? "ink" : "muted"} />
        {content}
      </Touchable>
    );
  }

  function renderClient(client: Client): ReactElement {
    const area = areas.find(({ id }) => id === client.areaId)?.name ?? t("terms.noArea");
    const visitors = visitorsOf(client, members).map(({ name }) => name);
    const details = (
      <Column gap={2} grow>
        <Text variant="strong">{client.name}</Text>
        <Text variant="small" tone={visitors.length > 0 ? "muted" : "warning"}>
          {`${area} · ${visitors.join(", ") || t("team.nobodysRoute")}`}
        </Text>
      </Column>
    );
    return checkbox([client], details, true);
  }

  return (
    <List
      columns
      gap={space.sm}
      data={shown}
      keyOf={(client) => client.id}
      renderItem={renderClient}
      extraData={selected}
      header={
        <>
          <SearchField label={t("team.assign.search")} value={search} onChangeText={setSearch} />
          <FilterBar>
            <Chip
              role="checkbox"
              label={t("team.nobodysRoute")}
              selected={unroutedOnly}
              onPress={() => onUnroutedOnly(!unroutedOnly)}
            />
            <AreaFilter value={areaId} onChange={setAreaId} />
            <CollectorFilter value={collectorId} onChange={setCollectorId} />
          </FilterBar>
          {shown.length > 0 &&
            checkbox(shown, <Text variant="strong">{t("team.assign.selectAll", { number: shown.length })}</Text>)}
        </>
      }
      empty={<EmptyState icon="people-outline" title={t("team.assign.empty")} message={t("team.assign.emptyHint")} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
  boxed: { paddingVertical: 10, borderRadius: radius.field, borderColor: colors.border, backgroundColor: colors.white },
  checked: { borderColor: colors.ink },
});
