import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radius, space, tones, type Tone } from "@/constants/theme";
import { Button, type Action } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export const TONE_ICONS: Record<Tone, IconName> = {
  ink: "information-circle",
  muted: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  danger: "alert-circle",
  warning: "warning",
  promise: "time",
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({ message, title, tone = "info", icon = TONE_ICONS[tone], action }: NoticeProps): ReactElement {
  return (
    <Row
      role={tone === "danger" ? "alert" : "status"}
      align="flex-start"
      gap={10}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} tone={tone} size={19} />
      <Row grow wrap>
        <Column gap={2} style={styles.words}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text>{message}</Text>
        </Column>
        {action && <Button small variant="secondary" {...action} style={styles.action} />}
      </Row>
    </Row>
  );
}

export function ErrorNotice({ message }: { message?: string | null }): ReactElement | null {
  return message ? <Notice tone="danger" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.field },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  action: { backgroundColor: colors.white },
});
