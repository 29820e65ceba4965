import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fonts, tones, type Tone } from "@/constants/theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
  align?: "left" | "center" | "right";
}

/** A figure has no place to break, so a long one is set smaller. */
export function figureSize(length: number): number {
  return length <= 10 ? 30 : length <= 14 ? 24 : 20;
}

export function Text({ variant = "body", tone, align, style, ...props }: TextProps): ReactElement {
  const { color } = tones[tone ?? (variant === "small" || variant === "label" ? "muted" : "ink")];
  const fitted = variant === "figure" &&
    typeof props.children === "string" && { fontSize: figureSize(props.children.length) };
  return <NativeText {...props} style={[styles[variant], { color, textAlign: align }, fitted, style]} />;
}

const styles = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 15, flexShrink: 1 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, flexShrink: 1 },
  small: { fontFamily: fonts.regular, fontSize: 13, flexShrink: 1 },
  label: { fontFamily: fonts.semibold, fontSize: 12, letterSpacing: 0.5, textTransform: "uppercase", flexShrink: 1 },
  title: { fontFamily: fonts.heavy, fontSize: 16, letterSpacing: -0.2, flexShrink: 1 },
  heading: { fontFamily: fonts.heavy, fontSize: 20, letterSpacing: -0.4, flexShrink: 1 },
  figure: { fontFamily: fonts.black, fontSize: 30, letterSpacing: -0.6, flexShrink: 1 },
});
