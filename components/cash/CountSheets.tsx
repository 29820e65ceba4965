import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow, Notice, Text } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { closeDraft, type CashDay } from "@/lib/cash/cashDay";
import { handedIn, isOwnCount, judgeHandIn, judgeOwnCount } from "@/lib/cash/count";
import { nameOf, verdictNote } from "@/lib/cash/statement";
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

function CountCheck({
  cashDay: { memberId, sums, closed },
  counted,
}: {
  cashDay: CashDay;
  counted?: Cents;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwnDay = useBook(({ me }) => me.id === memberId && can(me, "manage"));
  const judge = isOwnDay ? judgeOwnCount : judgeHandIn;
  const verdict = counted === undefined ? undefined : judge(counted, sums.expected, closed?.sums.expected);
  return (
    <>
      <InfoRow label={t("cash.sum.expected")} value={format.money(sums.expected)} strong />
      {verdict && <Notice {...verdictNote(verdict, { t, format })} />}
      {verdict && verdict.fromBox > 0 && <Text variant="small">{t("cash.close.fromTheBox")}</Text>}
      {verdict && verdict.difference > 0 && <Text variant="small">{t("cash.close.whyOver")}</Text>}
    </>
  );
}

export function CloseDaySheet({ cashDay, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOwner = useBook((book) => can(book.me, "manage"));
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
          <CountCheck cashDay={cashDay} counted={counted} />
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
      title={isOwnCount(close) ? t("cash.confirm.recount") : t("cash.confirm.action")}
      subtitle={useWhoseDay(cashDay)}
      label={isOwnCount(close) ? t("cash.close.counted") : t("cash.confirm.received")}
      rule={changeBodies["cash.confirm"].shape.received}
      initial={handedIn(close)}
      submitLabel={t("common.confirm")}
      draftsOf={(received) => [confirmDraft(cashDay, received)]}
      onClose={onClose}
    >
      {(received) => <CountCheck cashDay={cashDay} counted={received} />}
    </AmountSheet>
  );
}
