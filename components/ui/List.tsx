import { FlashList } from "@shopify/flash-list";
import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from "react-native";
import { space, widths } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { releaseFocus } from "./releaseFocus";
import { usePullToRefresh } from "./usePullToRefresh";

// A filtered or reordered list must stay where it is scrolled to, and not follow the row that was first.
const KEEP_OFFSET = { disabled: true };
/** Until the list is scrolled. A browser's default of 500 would double the work of opening it and of each search key. */
const FIRST_DRAW_DISTANCE = 150;
const FOR_PAGE_STYLES = { dataSet: { list: "" } };

interface ListProps<Item> {
  data: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Rows are recycled only among those of one kind. */
  kindOf?: (item: Item) => string;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
  /** As many columns as the window has room for. */
  columns?: boolean;
  gap?: number;
  extraData?: unknown;
  onRefresh?: () => unknown;
  onEndReached?: () => void;
}

export function List<Item>({
  data,
  keyOf,
  renderItem,
  kindOf,
  header,
  footer,
  empty,
  columns,
  gap = 10,
  extraData,
  onRefresh,
  onEndReached,
}: ListProps<Item>): ReactElement {
  const drawerWidth = useWide() ? widths.drawer : 0;
  const room = Math.min(useWindowDimensions().width - drawerWidth, widths.page) - 2 * space.lg;
  const numColumns = columns ? Math.max(1, Math.floor(room / widths.listColumn)) : 1;
  const [scrolled, setScrolled] = useState(false);
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <FlashList
      // Rows would keep the heights that they had beside their old neighbours.
      key={numColumns}
      data={data}
      extraData={extraData}
      keyExtractor={keyOf}
      getItemType={kindOf}
      numColumns={numColumns}
      drawDistance={scrolled ? undefined : FIRST_DRAW_DISTANCE}
      onScroll={() => setScrolled(true)}
      CellRendererComponent={Cell}
      renderItem={({ item, index }) => (
        <ReusedRow id={keyOf(item, index)} style={[styles.cell, { paddingBottom: gap }]}>
          {renderItem(item, index)}
        </ReusedRow>
      )}
      ListHeaderComponent={header ? <View style={[styles.cell, styles.block]}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={[styles.cell, styles.block]}>{footer}</View> : null}
      ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={onEndReached}
      tabIndex={0}
      {...FOR_PAGE_STYLES}
    />
  );
}

function ReusedRow({ id, ...props }: ViewProps): ReactElement {
  const row = useRef<View>(null);
  useLayoutEffect(() => releaseFocus(row.current), [id]);
  return <View ref={row} {...props} />;
}

/** A browser reports a row's size a moment late, and FlashList throws if that row has moved or gone since. */
function Cell({ onLayout, index, style, ...props }: ViewProps & { index: number }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  });
  const inTabOrder = Platform.select({ web: { readingOrder: String(index) } as ViewStyle });
  return <View {...props} style={[style, inTabOrder]} onLayout={(event) => report.current?.(event)} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - 5, paddingTop: space.sm, paddingBottom: space.lg },
  cell: { paddingHorizontal: 5 },
  block: { gap: space.md, paddingBottom: space.md },
});
