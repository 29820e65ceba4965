import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { colors, space } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { stylesBy } from "./stylesBy";

interface ColumnProps extends ViewProps {
  gap?: number;
  grow?: boolean;
  align?: ViewStyle["alignItems"];
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  between?: boolean;
}

export function Row({
  gap = space.sm,
  align = "center",
  grow,
  wrap,
  between,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        styles.row,
        spacedBy(gap),
        aligned(align),
        grow && styles.grow,
        wrap && styles.wrap,
        between && styles.between,
        style,
      ]}
    />
  );
}

export function Column({ gap = space.sm, align, grow, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[spacedBy(gap), aligned(align), grow && styles.grow, style]} />;
}

/** Side by side in a wide window, and stacked on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useWide();
  return (
    <View style={[styles.spaced, wide && styles.row]}>
      {Children.map(children, (child) => child && <View style={[styles.spaced, wide && styles.grow]}>{child}</View>)}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

// Apart, so that a style can overrule either one.
const spacedBy = stylesBy((gap: number) => ({ rowGap: gap, columnGap: gap }));
const aligned = stylesBy((alignItems: ViewStyle["alignItems"]) => ({ alignItems }));

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
  between: { justifyContent: "space-between" },
  spaced: { gap: space.lg },
  divider: { height: 1, backgroundColor: colors.line },
});
