import { router } from "expo-router";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore, useStore } from "zustand";
import { SignaturePad } from "@/components/media/SignaturePad";
import { Column, Notice, Sheet } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useQuickPay } from "@/hooks/useQuickPay";
import { isTyped, mainOffers } from "@/lib/pay/choice";
import { paymentIn } from "@/shared/digest";
import type { LoanFile, Payment } from "@/shared/records";
import { Confirmation } from "./Confirmation";
import { MoreOptions } from "./MoreOptions";
import { OfferTiles } from "./OfferTiles";
import { PaidReceipt } from "./PaidReceipt";
import { Standing } from "./Standing";
import { TypedAmount } from "./TypedAmount";

export const PaymentSheet = memo(function PaymentSheet({ file, onClose }: { file: LoanFile; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { loan } = file;
  const clientName = useBook((book) => book.clients.get(loan.clientId)?.name);
  const pay = useQuickPay(file);
  // React draws a store's change at once. State that is set after an await would wait for the frame after next.
  const [saved] = useState(() => createStore<{ taken?: Payment }>(() => ({})));
  const { taken } = useStore(saved);
  const { form, state } = pay;
  const typing = isTyped(form.offer);

  function renew(): void {
    onClose();
    router.push({ pathname: "/loans/new", params: { renews: loan.id } });
  }

  const heading = {
    title: clientName ?? t("pay.title"),
    subtitle: t("pay.loan", { amount: format.money(loan.terms.principal), day: format.day(loan.terms.startDate) }),
  };

  // The file is read again a moment after the save, and the receipt does not wait for that.
  const payment = paymentIn(file, pay.paymentId) ?? taken;
  if (payment) {
    return (
      <Sheet visible title={t("documents.receipt.title")} scroll={false} onClose={onClose}>
        <PaidReceipt loan={loan} payment={payment} onDone={onClose} />
      </Sheet>
    );
  }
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
      footer={<Confirmation pay={pay} loanId={loan.id} onSaved={(made) => saved.setState({ taken: made })} />}
    >
      {/* The field goes first, where the keyboard cannot cover it. */}
      {typing ? <TypedAmount pay={pay} /> : <Standing state={state} loanId={loan.id} />}
      <Column>
        <OfferTiles offers={mainOffers(state)} pay={pay} />
        <OfferTiles offers={["other"]} pay={pay} />
      </Column>
      {/* The key folds the options away when the pad opens, which brings the pad into view. */}
      <MoreOptions key={String(form.signing)} pay={pay} loan={loan} onRenew={renew} />
      {form.signing && <SignaturePad onChange={(signature) => pay.change({ signature })} />}
    </Sheet>
  );
});
