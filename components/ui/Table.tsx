import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, space } from "@/constants/theme";
import { Button } from "./Button";
import { Column } from "./Layout";
import { Text } from "./Text";
import { textWidth } from "./textWidth";

const FONT_SIZE = 13;
const ELEMENT_WIDTH = 84;

export interface TableColumn<Item> {
  title: string;
  cell: (row: Item, index: number) => ReactNode;
  align?: "left" | "right";
  /** For cells that are not text. Text columns are as wide as their longest cell. */
  width?: number;
}

interface TableProps<Item> {
  label: string;
  columns: readonly TableColumn<Item>[];
  rows: readonly Item[];
  keyOf: (row: Item, index: number) => string | number;
  totals?: readonly string[];
  pageSize?: number;
}

const isText = (cell: ReactNode): cell is string | number => typeof cell === "string" || typeof cell === "number";
const cellWidth = (cell: ReactNode): number => (isText(cell) ? textWidth(String(cell), FONT_SIZE) : ELEMENT_WIDTH);

export function Table<Item>({ label, columns, rows, keyOf, totals, pageSize = 60 }: TableProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [pages, setPages] = useState(1);
  const shown = rows.slice(0, pages * pageSize);
  const lines = shown.map((row, index) => columns.map((column) => column.cell(row, index)));
  const layouts = columns.map(({ title, width, align }, at) => {
    const cells = [...title.split(" "), totals?.[at] ?? "", ...lines.map((line) => line[at] ?? "")];
    const needed = Math.ceil((width ?? Math.max(...cells.map(cellWidth))) * fontScale);
    return { align, size: { width: needed, flexGrow: needed } };
  });

  function renderCells(cells: readonly ReactNode[], kind: "heading" | "row" | "totals"): ReactNode {
    const role = kind === "heading" && "columnheader";
    return layouts.map(({ align, size }, at) =>
      isText(cells[at]) ? (
        <Text
          key={at}
          role={(cells[at] && role) || "cell"}
          variant={kind === "row" ? "body" : "strong"}
          tone={role ? "muted" : "ink"}
          align={align}
          style={[styles.text, size]}
        >
          {cells[at]}
        </Text>
      ) : (
        <View key={at} role="cell" style={[size, align === "right" && styles.right]}>
          {cells[at]}
        </View>
      ),
    );
  }

  return (
    <Column>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <View role="table" aria-label={label} style={styles.fill}>
          <View role="row" style={styles.row}>
            {renderCells(
              columns.map((column) => column.title),
              "heading",
            )}
          </View>
          {lines.map((cells, index) => (
            <View key={keyOf(shown[index], index)} role="row" style={[styles.row, styles.ruled]}>
              {renderCells(cells, "row")}
            </View>
          ))}
          {totals && (
            <View role="row" style={[styles.row, styles.totals]}>
              {renderCells(totals, "totals")}
            </View>
          )}
        </View>
      </ScrollView>
      {shown.length < rows.length && (
        <Button small variant="secondary" label={t("common.showMore")} onPress={() => setPages(pages + 1)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  totals: { borderTopWidth: 1, borderTopColor: colors.ink },
  text: { fontSize: FONT_SIZE, flexShrink: 0 },
  right: { alignItems: "flex-end" },
});
