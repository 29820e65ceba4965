import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow, Notice, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { closeDraft, handedIn, type CashDay } from "@/lib/cash/cashDay";
import { differenceRow, nameOf } from "@/lib/cash/statement";
import { changeBodies, type Draft } from "@/shared/changes";
import { can } from "@/shared/permissions";
import type { Cents } from "@/shared/primitives";
import { cashCloseId, type CashClose } from "@/shared/records";
import { AmountSheet } from "./AmountSheet";

interface Props {
  cashDay: CashDay;
  onClose(): void;
}

function confirmDraft({ memberId, day }: CashDay, received: Cents): Draft {
  return { name: "cash.confirm", body: { id: cashCloseId(memberId, day), received } };
}

function useWhoseDay({ memberId, day }: CashDay): string {
  const format = useFormat();
  return `${useBook((book) => nameOf(book.members, memberId))} · ${format.day(day)}`;
}

function CountCheck({ expected, counted }: { expected: Cents; counted?: Cents }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const row = counted === undefined ? undefined : differenceRow(counted - expected, { t, format });
  return (
    <>
      <InfoRow label={t("cash.sum.expected")} value={format.money(expected)} strong />
      {row && (
        <Notice tone={row.tone} message={counted === expected ? t("cash.close.exact") : `${row.label} ${row.value}`} />
      )}
    </>
  );
}

export function CloseDaySheet({ cashDay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwner = useBook((book) => can(book.me, "manage"));
  const { expected, lent, refund, expense } = cashDay.sums;
  const paidOut = lent + refund + expense > 0;
  return (
    <AmountSheet
      title={t("cash.close.action")}
      subtitle={useWhoseDay(cashDay)}
      label={t("cash.close.counted")}
      rule={changeBodies["cash.close"].shape.counted}
      withNote
      submitLabel={t("cash.close.submit")}
      // Cash that the Owner counts is already in their hands.
      draftsOf={(counted, note) => [
        closeDraft(cashDay, counted, note),
        ...(isOwner ? [confirmDraft(cashDay, counted)] : []),
      ]}
      onClose={onClose}
    >
      {(counted) => (
        <>
          <CountCheck expected={expected} counted={counted} />
          {paidOut && (counted ?? 0) > expected && <Notice message={t("cash.close.fromTheBox")} />}
          <Text variant="small" tone="muted">
            {t("cash.close.final")}
          </Text>
        </>
      )}
    </AmountSheet>
  );
}

export function ConfirmHandInSheet({ cashDay, close, onClose }: Props & { close: CashClose }): ReactElement {
  const { t } = useTranslation();
  return (
    <AmountSheet
      title={t("cash.confirm.action")}
      subtitle={useWhoseDay(cashDay)}
      label={t("cash.confirm.received")}
      rule={changeBodies["cash.confirm"].shape.received}
      initial={handedIn(close)}
      submitLabel={t("common.confirm")}
      draftsOf={(received) => [confirmDraft(cashDay, received)]}
      onClose={onClose}
    >
      {(received) => <CountCheck expected={cashDay.sums.expected} counted={received} />}
    </AmountSheet>
  );
}
