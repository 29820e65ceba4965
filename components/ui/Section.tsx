import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space, type Tone } from "@/constants/theme";
import { Card } from "./Card";
import { IconTile, type IconName } from "./Icon";
import { Divider, Row } from "./Layout";
import { Text } from "./Text";
import { textRoom } from "./textWidth";

interface SectionProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, tone, action, children }: SectionProps): ReactElement {
  return (
    <Card>
      <Row wrap gap={10}>
        {icon && <IconTile icon={icon} tone={tone} />}
        <Text variant="title" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

interface InfoRowProps {
  label: string;
  value: string | number;
  tone?: Tone;
  strong?: boolean;
}

export function InfoRow({ label, value, tone, strong }: InfoRowProps): ReactElement {
  return (
    <Row wrap align="baseline" style={styles.row}>
      <Text variant={strong ? "strong" : "body"} tone={strong ? "ink" : "muted"}>
        {label}
      </Text>
      <Text variant={strong ? "title" : "strong"} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(110) },
  row: { columnGap: space.md, rowGap: 2 },
  value: { flexGrow: 1, maxWidth: "100%" },
});
