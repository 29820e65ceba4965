import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { IconButton, Text, Touchable } from "@/components/ui";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import type { Stop } from "@/lib/route";
import { markersOf, panned, viewportAround, zoomed } from "@/lib/route/map";
import type { Marker, PlacedStop, Size, Viewport } from "@/lib/route/map";
import type { Id } from "@/shared/primitives";
import { MapPaper } from "./MapPaper";
import { StopNumber } from "./StopNumber";

interface MapCanvasProps {
  placed: readonly PlacedStop[];
  numbers: ReadonlyMap<Id, number>;
  size: Size;
  /** Gives several stops only when no zoom can part them. */
  onChoose(stops: Stop[]): void;
}

export function MapCanvas({ placed, numbers, size, onChoose }: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const whole = useMemo(() => viewportAround(placed, size), [placed, size]);
  const [chosen, setChosen] = useState<Viewport>();
  const viewport = chosen ?? whole;
  // A point follows the mouse that drags it, so a browser reports a click on it just after the drag ends.
  const [dragging, setDragging] = useState(false);

  const gestures = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .onStart(() => setDragging(true))
          .onFinalize(() => void setTimeout(() => setDragging(false)))
          .onChange(({ changeX, changeY }) => setChosen((last = whole) => panned(last, { x: changeX, y: changeY }))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) => setChosen((last = whole) => zoomed(last, scaleChange))),
      ),
    [whole],
  );

  function press({ stops }: Marker): void {
    if (dragging) return;
    const closer = viewportAround(stops, size);
    if (markersOf(stops, closer, size, TOUCH).length > 1) setChosen(closer);
    else onChoose(stops.map(({ stop }) => stop));
  }

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <MapPaper placed={placed} viewport={viewport} size={size} />
          {markersOf(placed, viewport, size, TOUCH).map((marker) => {
            const [{ stop }, ...rest] = marker.stops;
            const number = numbers.get(stop.client.id);
            return (
              <Touchable
                key={stop.id}
                accessibilityLabel={
                  rest.length > 0
                    ? t("route.map.group", { number, others: rest.length })
                    : t("route.map.point", { number, name: stop.client.name })
                }
                style={[styles.marker, { left: marker.x - TOUCH / 2, top: marker.y - TOUCH / 2 }]}
                onPress={() => press(marker)}
              >
                <StopNumber stop={stop} number={number} />
                {rest.length > 0 && (
                  <Text variant="label" tone="ink" style={styles.more}>
                    +{rest.length}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton icon="add" label={t("route.map.zoomIn")} onPress={() => setChosen(zoomed(viewport, 2))} />
        <IconButton icon="remove" label={t("route.map.zoomOut")} onPress={() => setChosen(zoomed(viewport, 1 / 2))} />
        <IconButton icon="scan-outline" label={t("route.map.fit")} onPress={() => setChosen(undefined)} />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", minWidth: TOUCH, minHeight: TOUCH, alignItems: "center", justifyContent: "center" },
  more: {
    position: "absolute",
    top: -4,
    right: -4,
    overflow: "hidden",
    paddingHorizontal: space.xs,
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderRadius: radius.tile,
    borderWidth: 1,
    letterSpacing: 0,
  },
  controls: { position: "absolute", right: space.sm, bottom: space.sm, flexDirection: "row", gap: space.sm },
});
