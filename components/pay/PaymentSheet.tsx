import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SignaturePad } from "@/components/media/SignaturePad";
import { Button, Column, ErrorNotice, Notice, Sheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useQuickPay } from "@/hooks/useQuickPay";
import { isTyped, mainOffers } from "@/lib/pay/choice";
import { effectText, refusalText } from "@/lib/pay/wording";
import type { LoanFile } from "@/shared/records";
import { EffectLine } from "./EffectLine";
import { MoreOptions } from "./MoreOptions";
import { OfferTiles } from "./OfferTiles";
import { Standing } from "./Standing";
import { TypedAmount } from "./TypedAmount";

const EXAMPLE_CENTS = 125_075;

export function PaymentSheet({ file, onClose }: { file: LoanFile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { loan } = file;
  const clientName = useBook((book) => book.clients.get(loan.clientId)?.name);
  const pay = useQuickPay(file);
  const { form, choice, state, proposal, preview } = pay;
  const typing = isTyped(form.offer);

  async function confirm(): Promise<void> {
    const paymentId = await pay.confirm();
    if (!paymentId) return;
    onClose();
    router.push(`/receipts/${loan.id}/${paymentId}`);
  }

  function renew(): void {
    onClose();
    router.push({ pathname: "/loans/new", params: { renews: loan.id } });
  }

  /** An amount that is still being typed is not scolded for being empty or unfinished. */
  function refusal(): string | undefined {
    if (!proposal || !preview?.refusal || (preview.refusal === "nothing" && !pay.tried)) return undefined;
    const unreadable = typing && form.amountText !== "" && choice.typedAmount === undefined;
    return unreadable
      ? t("invalid.amount", { example: format.amount(EXAMPLE_CENTS) })
      : refusalText(preview, proposal.allocation, t, format);
  }

  const refused = refusal();
  const problem = pay.error ?? (refused && typing ? t("pay.checkAmount") : refused);
  const heading = {
    title: clientName ?? t("pay.title"),
    subtitle: t("pay.loan", { amount: format.money(loan.terms.principal), day: format.day(loan.terms.startDate) }),
  };

  if (state.status === "paid" || state.status === "cancelled") {
    return (
      <Sheet visible {...heading} onClose={onClose}>
        <Notice message={t(`pay.ended.${state.status}`)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible
      {...heading}
      dirty={(typing && form.amountText !== "") || form.signature !== null}
      onClose={onClose}
      footer={
        <>
          {problem ? (
            <ErrorNotice message={problem} />
          ) : (
            <EffectLine
              effect={preview && !preview.refusal ? effectText(preview, t, format) : undefined}
              prompt={typing ? t("pay.typeAmount") : t("pay.choose")}
            />
          )}
          <Button
            label={proposal?.amount ? t("pay.confirm", { amount: format.money(proposal.amount) }) : t("common.confirm")}
            disabled={!proposal}
            onPress={confirm}
          />
        </>
      }
    >
      {/* What is being typed or signed goes first, where neither the keyboard nor the footer can cover it. */}
      {typing && <TypedAmount pay={pay} error={refused} />}
      {form.signing && <SignaturePad onChange={(signature) => pay.change({ signature })} />}
      {!typing && !form.signing && <Standing state={state} loanId={loan.id} />}
      <Column>
        <OfferTiles offers={mainOffers(state)} pay={pay} />
        <OfferTiles offers={["other"]} pay={pay} />
      </Column>
      {/* The key folds the options away when the pad opens, which brings the pad into view. */}
      <MoreOptions key={String(form.signing)} pay={pay} loan={loan} onRenew={renew} />
    </Sheet>
  );
}
