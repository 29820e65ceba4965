import { lazy, Suspense, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Card, EmptyState, IconButton, ListRow, Row, Text } from "@/components/ui";
import { colors, radius, space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Stop } from "@/lib/route";
import { placeStops, type Size } from "@/lib/route/map";
import type { Id } from "@/shared/primitives";
import { StopNumber } from "./StopNumber";

const MapCanvas = lazy(async () => ({ default: (await import("./gestureViews")).MapCanvas }));

interface RouteMapProps {
  stops: readonly Stop[];
  numbers: ReadonlyMap<Id, number>;
  onOpen(stop: Stop): void;
}

/** Drawn from the stored positions alone, so it needs no signal. */
export function RouteMap({ stops, numbers, onOpen }: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [size, setSize] = useState<Size>();
  const [listedIds, setListedIds] = useState<ReadonlySet<Id>>();
  const placed = useMemo(() => placeStops(stops), [stops]);
  const listed = listedIds ? stops.filter((stop) => listedIds.has(stop.id)) : [];
  const unpinned = t("route.map.unpinned", { count: stops.length - placed.length });

  function choose(atPoint: Stop[]): void {
    setListedIds(atPoint.length > 1 ? new Set(atPoint.map((stop) => stop.id)) : undefined);
    if (atPoint.length === 1) onOpen(atPoint[0]);
  }

  if (placed.length === 0) return <EmptyState icon="location" title={t("route.map.empty")} message={unpinned} />;
  return (
    <>
      {/* A covered screen measures zero in a browser, which is no size to draw at. */}
      <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
        <Suspense>{size && <MapCanvas placed={placed} numbers={numbers} size={size} onChoose={choose} />}</Suspense>
        {listed.length > 0 && (
          <Card white style={styles.choices}>
            <Row between>
              <Text variant="label">{t("route.map.here")}</Text>
              <IconButton
                icon="close"
                variant="ghost"
                label={t("common.close")}
                onPress={() => setListedIds(undefined)}
              />
            </Row>
            <ScrollView style={styles.choiceList} contentContainerStyle={styles.spaced}>
              {listed.map((stop) => (
                <ListRow
                  key={stop.id}
                  leading={<StopNumber stop={stop} number={numbers.get(stop.client.id)} />}
                  title={stop.client.name}
                  value={format.money(stop.standing.amountDue)}
                  onPress={() => onOpen(stop)}
                />
              ))}
            </ScrollView>
          </Card>
        )}
      </View>
      {placed.length < stops.length && <Text variant="small">{unpinned}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  choices: { position: "absolute", left: space.sm, right: space.sm, bottom: space.sm, maxWidth: 420 },
  spaced: { gap: space.md },
  choiceList: { maxHeight: 180 },
});
