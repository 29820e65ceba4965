import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { Column, Icon, IconButton, Text, Touchable } from "@/components/ui";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import type { Stop } from "@/lib/route";
import { StopNumber } from "./StopNumber";

interface Moves {
  total: number;
  onMove(from: number, to: number): void;
  onPlace(index: number): void;
}

interface SortableStopsProps extends Moves {
  /** One for each client, from the index `start` of the route on. */
  stops: Stop[];
  start: number;
  children: ReactNode;
}

export function SortableStops({ stops, start, children, ...moves }: SortableStopsProps): ReactElement {
  const scroller = useAnimatedRef<Animated.ScrollView>();
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
        {children}
        <Sortable.Grid
          data={stops}
          keyExtractor={clientIdOf}
          renderItem={({ item, index }) => <OrderRow stop={item} index={start + index} {...moves} />}
          onDragEnd={({ fromIndex, toIndex }) => moves.onMove(start + fromIndex, start + toIndex)}
          scrollableRef={scroller}
          rowGap={space.sm}
          customHandle
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          overDrag="vertical"
          itemEntering={null}
          itemExiting={null}
        />
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

function clientIdOf(stop: Stop): string {
  return stop.client.id;
}

function OrderRow({ stop, index, total, onMove, onPlace }: Moves & { stop: Stop; index: number }): ReactElement {
  const { t } = useTranslation();
  const { name, addressText } = stop.client;
  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View role="img" aria-label={t("route.order.drag", { name })} style={styles.target}>
          <Icon name="reorder-three" size={24} tone="muted" />
        </View>
      </Sortable.Handle>
      <Touchable
        accessibilityLabel={t("route.order.place", { number: index + 1, name })}
        style={styles.target}
        onPress={() => onPlace(index)}
      >
        <StopNumber stop={stop} number={index + 1} />
      </Touchable>
      <Column gap={0} grow>
        <Text variant="strong">{name}</Text>
        {addressText ? <Text variant="small">{addressText}</Text> : null}
      </Column>
      <IconButton
        icon="arrow-up"
        variant="ghost"
        label={t("route.order.up", { name })}
        disabled={index === 0}
        onPress={() => onMove(index, index - 1)}
      />
      <IconButton
        icon="arrow-down"
        variant="ghost"
        label={t("route.order.down", { name })}
        disabled={index === total - 1}
        onPress={() => onMove(index, index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingVertical: space.sm,
    backgroundColor: colors.white,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  target: { minWidth: TOUCH, minHeight: TOUCH, alignItems: "center", justifyContent: "center" },
});
