import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { colors, fonts, radius, space, tones, type Tone } from "@/constants/theme";
import type { Stop } from "@/lib/route";

function toneOf({ done, standing }: Stop): Tone {
  if (done) return standing.collected > 0 ? "success" : "warning";
  return standing.status === "overdue" ? "danger" : "ink";
}

/** The same disc stands for a stop in the list and on the map. */
export function StopNumber({ stop, number }: { stop: Stop; number?: number }): ReactElement {
  return (
    <View style={[styles.disc, { backgroundColor: tones[toneOf(stop)].color }]}>
      <Text variant="small" style={styles.number}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 32,
    minHeight: 32,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  number: { color: colors.onInk, fontFamily: fonts.heavy },
});
