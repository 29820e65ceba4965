import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/constants/theme";

/** Not a button: it would take a dialog's first focus. Keyboards and screen readers have Close and Escape. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Or a browser follows the touch with a click on whatever was underneath.
        event.preventDefault();
        onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
});
