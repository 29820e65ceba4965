import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { colors, radius } from "@/constants/theme";

export function LocalAdSlot(): ReactElement {
  return (
    <View style={styles.slot}>
      <Text variant="label">320 × 50</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    height: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.tile,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
});
