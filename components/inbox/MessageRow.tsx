import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, IconTile, Pill, Row, Text, type IconName } from "@/components/ui";
import { space, type Tone } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import type { Message } from "@/lib/reminders/messages";
import { noticeText } from "@/lib/reminders/wording";
import type { NoticeTopic } from "@/shared/records";

/** A message with no screen of its own opens its loan. */
const TOPICS: Record<NoticeTopic | "pushed", { icon: IconName; tone: Tone; screen?: Href }> = {
  changeRejected: { icon: "close-circle", tone: "danger", screen: "/sync-status" },
  changeHeld: { icon: "hand-left", tone: "warning", screen: "/decisions" },
  heldAccepted: { icon: "checkmark-circle", tone: "success" },
  heldDismissed: { icon: "remove-circle", tone: "danger" },
  voidRequested: { icon: "help-circle", tone: "warning", screen: "/decisions" },
  paymentVoided: { icon: "ban", tone: "danger" },
  voidDeclined: { icon: "checkmark-circle", tone: "info" },
  futureDate: { icon: "time", tone: "warning" },
  cashConfirmed: { icon: "wallet", tone: "success" },
  premiumLapsing: { icon: "star", tone: "warning", screen: "/settings" },
  pushed: { icon: "megaphone", tone: "info" },
};

interface Props {
  message: Message;
  read: boolean;
  onRead(): void;
}

export function MessageRow({ message, read, onRead }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useBook((book) => book.members);
  const notice = message.type === "notice" ? message : undefined;
  const { title, body } = message.type === "notice" ? noticeText(message, members, t, format) : message;
  const { icon, tone, screen } = TOPICS[notice?.topic ?? "pushed"];

  function open(): void {
    onRead();
    if (notice?.topic === "cashConfirmed") {
      router.push({ pathname: "/cash", params: { memberId: notice.memberId, day: notice.day } });
    } else if (screen) router.push(screen);
    else if (message.loanId) router.push({ pathname: "/loans/[id]", params: { id: message.loanId } });
  }

  return (
    <Card white={!read} edge={read ? undefined : "info"} onPress={open}>
      <Row align="flex-start" gap={space.md}>
        <IconTile icon={icon} tone={tone} />
        <Column grow gap={space.xs}>
          <Text variant="strong">{title}</Text>
          {notice?.amount !== undefined && <Text variant="title">{format.money(notice.amount)}</Text>}
          <Text tone="muted">{body}</Text>
          <Row between>
            <Text variant="small">{format.dateTime(message.at)}</Text>
            {!read && <Pill label={t("inbox.unread")} tone="info" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
