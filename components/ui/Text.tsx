import type { ReactElement, ReactNode } from "react";
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { fonts, tones, type Tone } from "@/constants/theme";
import { stylesBy } from "./stylesBy";
import { textWidth } from "./textWidth";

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

const FIGURE_ROOM = 280;

/** Type that is large already grows less with the system's text size, and a figure only as far as it stays whole. */
function fit(variant: TextProps["variant"], content: ReactNode): { fontSize?: number; mostScale?: number } {
  if (variant === "heading") return { mostScale: 1.5 };
  if (variant !== "figure" || typeof content !== "string") return {};
  const fontSize = figureSize(content.length);
  return { fontSize, mostScale: Math.max(1, FIGURE_ROOM / textWidth(content || "0", fontSize)) };
}

/** A sentence must not break its line between a currency sign and the amount. */
function keepAmountsWhole(content: ReactNode): ReactNode {
  return typeof content === "string" ? content.replace(/(\p{Sc}) (?=\d)/gu, "$1\u00a0") : content;
}

export function Text({ variant = "body", tone, align, style, children, ...props }: TextProps): ReactElement {
  const color = inTone(tone ?? (variant === "small" || variant === "label" ? "muted" : "ink"));
  const { mostScale, fontSize } = fit(variant, children);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScale}
      {...props}
      style={[styles[variant], color, aligned(align), sized(fontSize), style]}
    >
      {variant === "body" || variant === "small" ? keepAmountsWhole(children) : children}
    </NativeText>
  );
}

const inTone = stylesBy((tone: Tone) => ({ color: tones[tone].color }));
const aligned = stylesBy((textAlign: TextProps["align"]) => ({ textAlign }));
const sized = stylesBy((fontSize: number) => ({ fontSize }));

const styles = StyleSheet.create({
  body: { fontFamily: fonts.regular, fontSize: 15, flexShrink: 1 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, flexShrink: 1 },
  small: { fontFamily: fonts.regular, fontSize: 13, flexShrink: 1 },
  label: { fontFamily: fonts.semibold, fontSize: 12, letterSpacing: 0.5, textTransform: "uppercase", flexShrink: 1 },
  title: { fontFamily: fonts.heavy, fontSize: 16, letterSpacing: -0.2, flexShrink: 1 },
  heading: { fontFamily: fonts.heavy, fontSize: 20, letterSpacing: -0.4, flexShrink: 1 },
  figure: { fontFamily: fonts.black, fontSize: 30, letterSpacing: FIGURE_SPACING, flexShrink: 1 },
});
