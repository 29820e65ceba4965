import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, TOUCH, type Tone } from "@/constants/theme";
import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { textRoom } from "./textWidth";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Outside the part that is pressed, so it may hold controls. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Row grow wrap style={styles.texts}>
        <Column gap={2} style={styles.words}>
          <Text variant="strong">{title}</Text>
          {subtitle ? <Text variant="small">{subtitle}</Text> : null}
        </Column>
        {value ? <Text variant="strong">{value}</Text> : null}
      </Row>
      {onPress && !trailing && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );
  return (
    <Row wrap>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textRoom(120),
    minHeight: TOUCH,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  texts: { rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110) },
});
