import { StyleSheet, type TextStyle } from "react-native";

/** Registers each value's style once. A browser applies a registered style much faster than a plain object. */
export function stylesBy<Value, Style extends TextStyle>(
  make: (value: Value) => Style,
): (value: Value | undefined) => Style | undefined {
  const registered = new Map<Value, Style>();
  return (value) => {
    if (value === undefined) return undefined;
    if (!registered.has(value)) registered.set(value, StyleSheet.create({ style: make(value) }).style);
    return registered.get(value);
  };
}
