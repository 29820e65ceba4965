import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Select } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { can, isWorking } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import { TENDERS, type Tender } from "@/shared/records";

export interface Hands {
  memberId: Id;
  tender: Tender;
}

/** Whose money goes to the client, and how. Only the Owner can name someone else. */
export function HandsFields({
  value,
  onChange,
}: {
  value: Hands;
  onChange(change: Partial<Hands>): void;
}): ReactElement {
  const { t } = useTranslation();
  const { me, members } = useBook(({ me, members }) => ({ me, members }));
  const carriers = members.filter((member) => isWorking(member) && can(member, "collect"));
  return (
    <>
      {can(me, "manage") && carriers.length > 1 && (
        <Select
          label={t("loans.hands.member")}
          options={carriers.map(({ id, name }) => ({ value: id, label: name }))}
          value={value.memberId}
          onChange={(memberId) => onChange({ memberId })}
        />
      )}
      <Chips
        label={t("loans.hands.tender")}
        options={TENDERS.map((tender) => ({ value: tender, label: t(`documents.tender.${tender}`) }))}
        value={value.tender}
        onChange={(tender) => onChange({ tender })}
      />
    </>
  );
}
