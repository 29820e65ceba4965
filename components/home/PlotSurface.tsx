import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from "react-native";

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
      <View aria-hidden style={styles.drawing}>
        {children}
      </View>
      <View style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});
