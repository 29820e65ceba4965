export const colors = {
  page: "#ECEAE4",
  card: "#F5F4F0",
  white: "#FFFFFF",
  inset: "#E2E0DA",
  border: "#C8C6BE",
  /** Between rows of one card. */
  line: "#DCDAD3",
  /** The edge of a field or switch, dark enough to find in sunlight. */
  outline: "#85837C",
  ink: "#111111",
  muted: "#55534E",
  placeholder: "#6F6D67",
  onInk: "#FFFFFF",
  backdrop: "rgba(17, 17, 17, 0.55)",
} as const;

/** Each colour keeps a contrast of 4.5 on its own tint, and on every ground above. */
export const tones = {
  ink: { color: colors.ink, tint: colors.inset },
  muted: { color: colors.muted, tint: colors.inset },
  success: { color: "#146C34", tint: "#DAEADD" },
  danger: { color: "#B3201C", tint: "#F7E0DC" },
  warning: { color: "#8A4B06", tint: "#F6E6C8" },
  promise: { color: "#6327C9", tint: "#E8DFF6" },
  info: { color: "#1D4FC4", tint: "#DDE5F6" },
} as const;
export type Tone = keyof typeof tones;

export const statusTones = {
  active: "info",
  overdue: "danger",
  paid: "success",
  cancelled: "muted",
  pending: "muted",
  partial: "warning",
} as const satisfies Record<string, Tone>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { tile: 10, field: 14, card: 16, sheet: 24, round: 999 } as const;

// Outfit lacks signs such as ₡ and ₲, which a browser would otherwise take from a serif face.
const FALLBACK = process.env.EXPO_OS === "web" ? ", sans-serif" : "";

/** One family per weight: Android ignores `fontWeight` on a loaded font. */
export const fonts = {
  regular: `Outfit_400Regular${FALLBACK}`,
  semibold: `Outfit_600SemiBold${FALLBACK}`,
  heavy: `Outfit_800ExtraBold${FALLBACK}`,
  black: `Outfit_900Black${FALLBACK}`,
} as const;

export const TOUCH = 44;

export const widths = { wideWindow: 1000, drawer: 288, page: 1240, form: 720, sheet: 560, listColumn: 340 } as const;
