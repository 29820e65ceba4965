import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Chips, DateField, FoldOut, Select, Stepper, SwitchRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import type { QuickPay } from "@/hooks/useQuickPay";
import { foldedOffers } from "@/lib/pay/choice";
import { ALLOCATIONS, openCount } from "@/shared/lending";
import { can, isWorking } from "@/shared/permissions";
import { TENDERS, type Loan } from "@/shared/records";
import { OfferTiles } from "./OfferTiles";

interface MoreOptionsProps {
  pay: QuickPay;
  loan: Loan;
  onRenew(): void;
}

export function MoreOptions({ pay, loan, onRenew }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useBook((book) => book.me);
  const collectors = useBook((book) => book.members.filter((member) => isWorking(member) && can(member, "collect")));
  const { form, state, proposal, presentDay, change } = pay;
  const choosesAllocation = form.offer !== "interest" && form.offer !== "payoff";

  const unusual = [
    choosesAllocation && form.allocation !== "both" && t(`pay.allocation.${form.allocation}`),
    form.tender !== "cash" && t(`documents.tender.${form.tender}`),
    form.earlierDay && format.day(form.earlierDay),
    form.collectorId !== me.id && collectors.find(({ id }) => id === form.collectorId)?.name,
  ].filter(Boolean);

  return (
    <FoldOut title={t("pay.more")} summary={unusual.join(" · ") || t("pay.moreHint")}>
      <Stepper
        label={t("pay.count")}
        value={proposal?.covers ?? state.dueCount}
        min={1}
        max={openCount(state)}
        onChange={(offer) => change({ offer })}
      />
      <OfferTiles offers={foldedOffers(state)} pay={pay} />
      {choosesAllocation && (
        <Chips
          label={t("pay.allocation.label")}
          options={ALLOCATIONS.map((value) => ({ value, label: t(`pay.allocation.${value}`) }))}
          value={form.allocation}
          onChange={(allocation) => change({ allocation })}
        />
      )}
      <Chips
        label={t("documents.receipt.tender")}
        options={TENDERS.map((value) => ({ value, label: t(`documents.tender.${value}`) }))}
        value={form.tender}
        onChange={(tender) => change({ tender })}
      />
      {can(me, "manage") && (
        <DateField
          label={t("pay.paidOn")}
          value={form.earlierDay ?? presentDay}
          min={loan.terms.startDate}
          max={presentDay}
          onChange={(day) => change({ earlierDay: day < presentDay ? day : undefined })}
        />
      )}
      {can(me, "manage") && collectors.length > 1 && (
        <Select
          label={t("pay.takenBy")}
          options={collectors.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.collectorId}
          onChange={(collectorId) => change({ collectorId })}
        />
      )}
      {can(me, "lend") && <Button small variant="secondary" icon="refresh" label={t("pay.renew")} onPress={onRenew} />}
      <SwitchRow
        label={t("pay.signature")}
        value={form.signing}
        onChange={(signing) => change({ signing, signature: null })}
      />
    </FoldOut>
  );
}
