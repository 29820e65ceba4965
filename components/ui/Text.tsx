import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fonts, tones, type Tone } from "@/constants/theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof styles;
  tone?: Tone;
  align?: "left" | "center" | "right";
}

export const FIGURE_SPACING = -0.6;

/** A figure has no place to break, so a long one is set smaller. */
function figureSize(length: number): number {
  return length <= 14 ? 30 : length <= 18 ? 24 : 20;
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
  figure: { fontFamily: fonts.black, fontSize: 30, letterSpacing: FIGURE_SPACING, flexShrink: 1 },
});
