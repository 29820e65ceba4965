import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Platform } from "react-native";

export function tapFeedback(): void {
  // Some phones have no motor, and a tap must work there all the same.
  if (Platform.OS !== "web") impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
