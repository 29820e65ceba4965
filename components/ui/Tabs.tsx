import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TabsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value>({ options, value, onChange }: TabsProps<Value>): ReactElement {
  const format = useFormat();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.fill}
    >
      <View role="tablist" style={styles.tabs}>
        {options.map((option) => {
          const selected = option.value === value;
          const color = selected ? colors.onInk : colors.muted;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Text variant="strong" style={[styles.text, { color }]}>
                {option.label}
              </Text>
              {option.count !== undefined && (
                <Text variant="small" style={{ color }}>
                  {format.number(option.count)}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radius.field, backgroundColor: colors.inset },
  fill: { flexGrow: 1 },
  tabs: { flexGrow: 1, flexDirection: "row", padding: 3 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.field - 3,
  },
  selected: { backgroundColor: colors.ink },
  text: { fontSize: 14 },
});
