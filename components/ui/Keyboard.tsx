import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { KeyboardProvider } from "react-native-keyboard-controller";

/** Gives up its bottom to the keyboard, so that a footer stays above it. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
