import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuickPaySheet } from "@/components/pay/QuickPaySheet";
import { Button, Columns, Row, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { actionsOn, type LoanAction } from "@/lib/loans/actions";
import { withoutMistakes } from "@/lib/mistakes";
import { isOpen } from "@/shared/digest";
import { can } from "@/shared/permissions";
import { FooterColumn } from "./FooterColumn";
import { LoanNotices } from "./LoanNotices";
import { LoanOverview } from "./LoanOverview";
import { LoanRecords } from "./LoanRecords";
import { PayoffCard } from "./PayoffCard";
import { ActionMenu } from "./sheets/ActionMenu";
import { CancelSheet } from "./sheets/CancelSheet";
import { DeleteSheet } from "./sheets/DeleteSheet";
import { ForgiveSheet } from "./sheets/ForgiveSheet";
import { MoveDatesSheet } from "./sheets/MoveDatesSheet";
import { RefundSheet } from "./sheets/RefundSheet";
import { TermsCard } from "./TermsCard";
import { WithLoan, type ReplayedLoan } from "./WithLoan";

function LoanDetail(loan: ReplayedLoan): ReactElement {
  const { t } = useTranslation();
  const me = useBook((book) => book.me);
  const [open, setOpen] = useState<LoanAction | "pay" | "menu">();
  // The top card is painted first, and the rest just after.
  const whole = useDeferredValue(true, false);
  const { file, state } = loan;
  const { id } = file.loan;
  const actions = actionsOn(file, state, me);
  const pays = can(me, "collect") && (!state.closed || isOpen(withoutMistakes(file)));
  const sheet = { ...loan, onClose: () => setOpen(undefined) };
  const opener = (action: LoanAction) => (actions.includes(action) ? () => setOpen(action) : undefined);

  function choose(action: LoanAction): void {
    if (action !== "edit" && action !== "renew") return setOpen(action);
    setOpen(undefined);
    router.push(action === "edit" ? `/loans/${id}/edit` : `/loans/new?renews=${id}`);
  }

  const footer = (pays || actions.length > 0) && (
    <Row wrap>
      {actions.length > 0 && (
        <Button grow={!pays} variant="secondary" label={t("loans.detail.more")} onPress={() => setOpen("menu")} />
      )}
      {pays && <Button grow icon="cash-outline" label={t("loans.pay")} onPress={() => setOpen("pay")} />}
    </Row>
  );

  return (
    <Screen title={t("terms.loan")} back="/loans" footer={footer && <FooterColumn>{footer}</FooterColumn>}>
      <Columns>
        <>
          <LoanOverview {...loan} />
          <LoanNotices {...loan} onRefund={opener("refund")} />
          {whole && !state.closed && <PayoffCard balances={state} />}
          {whole && <TermsCard loan={file.loan} />}
        </>
        <>{whole && <LoanRecords {...loan} />}</>
      </Columns>
      <QuickPaySheet loanId={open === "pay" ? id : null} onClose={sheet.onClose} />
      {open === "menu" && <ActionMenu {...sheet} actions={actions} onChoose={choose} />}
      {open === "moveDates" && <MoveDatesSheet {...sheet} />}
      {open === "refund" && <RefundSheet {...sheet} />}
      {(open === "waiver" || open === "discount" || open === "writeOff") && <ForgiveSheet {...sheet} kind={open} />}
      {open === "cancel" && <CancelSheet {...sheet} onDelete={opener("delete")} />}
      {open === "delete" && <DeleteSheet {...sheet} />}
    </Screen>
  );
}

export function LoanScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithLoan id={id}>{(loan) => <LoanDetail {...loan} />}</WithLoan>;
}
