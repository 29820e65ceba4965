import type { View } from "react-native";

/** A phone moves its own focus off a row that leaves the screen. */
export function releaseFocus(_row: View | null): void {}
