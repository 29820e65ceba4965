import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon, Row, Text } from "@/components/ui";
import { colors, radius, space, tones } from "@/constants/theme";

/** Keeps room for two lines, so that the buttons do not move under the thumb between the second tap and the third. */
export function EffectLine({ effect, prompt }: { effect?: string; prompt: string }): ReactElement {
  return (
    <Row role="status" aria-live="polite" style={[styles.line, effect !== undefined && styles.known]}>
      <Icon
        name={effect ? "arrow-forward-circle" : "arrow-up-circle-outline"}
        size={19}
        tone={effect ? "success" : "muted"}
      />
      <Text tone={effect ? "ink" : "muted"}>{effect ?? prompt}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 56,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.page,
    borderRadius: radius.field,
  },
  known: { backgroundColor: tones.success.tint },
});
