import { router, useLocalSearchParams } from "expo-router";
import { memo, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RouteSheetButton } from "@/components/reports/RouteSheetButton";
import {
  AreaFilter,
  CollectorFilter,
  Column,
  Columns,
  FilterBar,
  IconButton,
  List,
  Row,
  SearchField,
  Tabs,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import type { DayRoute } from "@/hooks/useDayRoute";
import { useSession } from "@/hooks/useSession";
import type { Stop } from "@/lib/route";
import { clientMatcher } from "@/lib/search";
import { can } from "@/shared/permissions";
import { EmptyRoute, EmptyTab, type RouteTab } from "./EmptyRoute";
import { RouteMap } from "./RouteMap";
import { RouteProgress } from "./RouteProgress";
import { StopCard, type StopAction } from "./StopCard";

const TABS: RouteTab[] = ["toVisit", "done"];

interface RouteStopsProps {
  route: DayRoute;
  onAction(action: StopAction, stop: Stop): void;
}

export const RouteStops = memo(function RouteStops({ route, onAction }: RouteStopsProps) {
  const { t } = useTranslation();
  const { stops, numbers, areaId, collectorId } = route;
  const hasChoice = useBook(({ me, areas, members }) => areas.length > 1 || (can(me, "readAll") && members.length > 1));
  const syncNow = useSession((session) => session.syncNow);
  const tab: RouteTab = useLocalSearchParams().tab === "done" ? "done" : "toVisit";
  const [onMap, setOnMap] = useState(false);
  const [query, setQuery] = useState("");

  const found = useMemo(() => {
    const matches = clientMatcher(query);
    const byTab: Record<RouteTab, Stop[]> = { toVisit: [], done: [] };
    for (const stop of stops) if (matches(stop.client)) byTab[stop.done ? "done" : "toVisit"].push(stop);
    return byTab;
  }, [stops, query]);
  const showsMap = onMap && stops.length > 0;

  const filters = (hasChoice || areaId !== undefined) && (
    <FilterBar>
      <CollectorFilter value={collectorId} onChange={(id) => router.setParams({ collectorId: id })} />
      <AreaFilter value={areaId} onChange={(id) => router.setParams({ areaId: id })} />
    </FilterBar>
  );
  const finder = (
    <Columns>
      <Tabs
        options={TABS.map((value) => ({ value, label: t(`route.tabs.${value}`), count: found[value].length }))}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      <Row>
        <Column grow>
          <SearchField label={t("route.search")} value={query} onChangeText={setQuery} />
        </Column>
        <IconButton
          icon={showsMap ? "list" : "map-outline"}
          label={showsMap ? t("route.map.showList") : t("route.map.show")}
          onPress={() => setOnMap(!showsMap)}
        />
        <IconButton
          icon="swap-vertical"
          label={t("route.order.open")}
          onPress={() => router.push({ pathname: "/route/order", params: { areaId, collectorId } })}
        />
      </Row>
    </Columns>
  );
  const empty = stops.length === 0 ? <EmptyRoute route={route} /> : <EmptyTab tab={tab} query={query} found={found} />;

  if (showsMap) {
    return (
      <View style={styles.mapPage}>
        {filters}
        {finder}
        {found[tab].length === 0 ? (
          empty
        ) : (
          <RouteMap
            key={[tab, query, areaId, collectorId].join()}
            stops={found[tab]}
            numbers={numbers}
            onOpen={(stop) => onAction("pay", stop)}
          />
        )}
      </View>
    );
  }
  return (
    <List
      data={found[tab]}
      keyOf={(stop) => stop.id}
      renderItem={(stop) => <StopCard stop={stop} number={numbers.get(stop.client.id)} onAction={onAction} />}
      extraData={numbers}
      columns
      onRefresh={syncNow}
      header={
        <>
          {filters}
          {stops.length > 0 && <RouteProgress stops={stops} />}
          {stops.length > 0 && finder}
        </>
      }
      footer={stops.length > 0 ? <RouteSheetButton collectorId={collectorId} /> : undefined}
      empty={empty}
    />
  );
});

const styles = StyleSheet.create({
  mapPage: { flex: 1, gap: space.md, padding: space.lg, paddingTop: space.sm },
});
