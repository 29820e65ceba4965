import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewProps } from "react-native";

/** The chart library makes each bar a control. Only browsers know this prop. */
const OUT_OF_TAB_ORDER = Platform.select({ web: { inert: true } });

interface Props extends Pick<ViewProps, "style" | "onLayout"> {
  label: string;
  onTouch(x: number, y: number): void;
  children: ReactNode;
}

/**
 * Takes the touches for a whole chart. The library's own targets are bars a few points wide, and none for a day with
 * nothing collected.
 */
export function PlotSurface({ label, onTouch, children, ...props }: Props): ReactElement {
  const touch = ({ nativeEvent }: GestureResponderEvent) => onTouch(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View
      {...props}
      accessible
      role="img"
      aria-label={label}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      <View aria-hidden {...OUT_OF_TAB_ORDER} style={styles.drawing}>
        {children}
      </View>
      <View style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
