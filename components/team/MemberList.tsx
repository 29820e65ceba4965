import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, List } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useTeamDevices } from "@/hooks/useTeamDevices";
import type { Id } from "@/shared/primitives";
import { ROLES, type Member } from "@/shared/records";
import { Fact, LastSync } from "./MemberFacts";
import { MemberHeading } from "./MemberHeading";
import { MemberSheet } from "./MemberSheet";

const rankOf = (member: Member): number => (member.active ? ROLES.indexOf(member.role) : ROLES.length);

export function MemberList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useBook((book) => [...book.members].sort((one, other) => rankOf(one) - rankOf(other)));
  const { data: devices, refetch } = useTeamDevices();
  const [openId, setOpenId] = useState<Id>();
  const open = members.find((member) => member.id === openId);

  function renderMember(member: Member): ReactElement {
    const { id, email, role, lendingLimit } = member;
    return (
      <Card white onPress={() => setOpenId(id)}>
        <MemberHeading member={member} />
        <Column gap={4}>
          {email ? <Fact icon="mail-outline" text={email} /> : null}
          {role === "collector" && lendingLimit ? (
            <Fact icon="cash-outline" text={t("team.member.lendsUpTo", { amount: format.money(lendingLimit) })} />
          ) : null}
          <LastSync memberId={id} devices={devices} />
        </Column>
      </Card>
    );
  }

  return (
    <>
      <List
        columns
        data={members}
        keyOf={(member) => member.id}
        renderItem={renderMember}
        extraData={devices}
        onRefresh={() => refetch()}
      />
      {open && <MemberSheet member={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
