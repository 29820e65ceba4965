import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, Column, Pill, Row, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { areaNames } from "@/lib/team/assignments";
import type { Member } from "@/shared/records";

/** Who a member is, what they do and whether they are at work. */
export function MemberHeading({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { myId, areas } = useBook(({ me, areas }) => ({ myId: me.id, areas }));
  const where =
    member.role === "collector" && (areaNames(member.areaIds, areas) || (member.active && t("team.member.noAreas")));
  return (
    <Row gap={12}>
      <Avatar name={member.name} />
      <Column gap={2} grow>
        <Row wrap between gap={4}>
          <Text variant="title">{member.name}</Text>
          {member.id === myId && <Pill label={t("team.member.you")} tone="info" />}
          {!member.active && <Pill label={t("team.member.inactive")} tone="muted" />}
          {member.active && !member.userId && <Pill label={t("team.member.invited")} tone="warning" />}
        </Row>
        <Text variant="small">{[t(`role.${member.role}`), where].filter(Boolean).join(" · ")}</Text>
      </Column>
    </Row>
  );
}
