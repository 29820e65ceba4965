import { Children, createContext, useContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import type { Tone } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";
import { Card } from "./Card";
import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { FIGURE_SPACING, Text } from "./Text";
import { textWidth } from "./textWidth";

const FRAME_WIDTH = 34;
const WIDTHS = { twoOnAPhone: 159, threeAtADesk: 290, fourAtADesk: 225 };
const UsualWidth = createContext(WIDTHS.twoOnAPhone);

export function StatGrid({ children }: { children: ReactNode }): ReactElement {
  const atADesk = Children.toArray(children).length % 4 === 0 ? WIDTHS.fourAtADesk : WIDTHS.threeAtADesk;
  return (
    <Row wrap align="stretch" gap={10}>
      <UsualWidth value={useWide() ? atADesk : WIDTHS.twoOnAPhone}>{children}</UsualWidth>
    </Row>
  );
}

interface StatCardProps {
  label: string;
  value: string;
  icon: IconName;
  tone?: Tone;
  hint?: string;
  onPress?: () => void;
}

/** The figure shrinks to fit half a phone's width. When that would be too small, the card widens instead. */
export function StatCard({ label, value, icon, tone = "ink", hint, onPress }: StatCardProps): ReactElement {
  const usualWidth = useContext(UsualWidth);
  const widthPerPoint = textWidth(value, useWindowDimensions().fontScale);
  const fixedWidth = FRAME_WIDTH + value.length * FIGURE_SPACING;
  const fontSize = Math.max(15, Math.min(30, Math.floor((usualWidth - fixedWidth) / widthPerPoint)));
  const flexBasis = Math.max(usualWidth, fontSize * widthPerPoint + fixedWidth);

  return (
    <Card edge={tone} onPress={onPress} style={[styles.card, { flexBasis }]}>
      <Row between>
        <IconTile icon={icon} tone={tone} />
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      <Column gap={2}>
        <Text variant="figure" maxFontSizeMultiplier={2} style={[styles.value, { fontSize }]}>
          {value}
        </Text>
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  value: { lineHeight: 34 },
});
