import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, Touchable, type Option } from "@/components/ui";
import { textWidth } from "@/components/ui/textWidth";
import { colors, radius, TOUCH } from "@/constants/theme";
import { tapFeedback } from "@/lib/device/haptics";

const FONT_SIZE = 13;
const PADDING = 3;

function widthOnTwoLines(text: string, fontSize: number): number {
  return Math.max(textWidth(text, fontSize) / 2, ...text.split(" ").map((word) => textWidth(word, fontSize)));
}

interface SegmentsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A few choices on one line of a phone, where chips would take two. */
export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();

  function choose(chosen: Value): void {
    tapFeedback();
    if (chosen !== value) onChange(chosen);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => choose(option.value)}
            style={[
              styles.segment,
              { flexBasis: widthOnTwoLines(option.label, FONT_SIZE * fontScale) + PADDING },
              selected && styles.selected,
            ]}
          >
            <Text variant="strong" align="center" style={[styles.text, selected && styles.selectedText]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: PADDING,
    borderRadius: radius.field,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    justifyContent: "center",
    padding: PADDING,
    borderRadius: radius.field - PADDING,
  },
  selected: { backgroundColor: colors.ink },
  text: { fontSize: FONT_SIZE },
  selectedText: { color: colors.onInk },
});
