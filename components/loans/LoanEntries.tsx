import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LatestFirst } from "@/components/clients/LatestFirst";
import { MistakeButton } from "@/components/receipts/MistakeButton";
import { Button, Card, Divider, EmptyState } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { moneyEntriesOf } from "@/shared/digest";
import { compareEvents } from "@/shared/lending";
import { can } from "@/shared/permissions";
import type { MoneyEntry } from "@/shared/records";
import { EntryRow } from "./EntryRow";
import { PaymentRow } from "./PaymentRow";
import { VoidSheet } from "./sheets/VoidSheet";
import type { ReplayedLoan } from "./WithLoan";

/** Payments and every other entry that changed the loan, newest first. */
export function LoanEntries({ file, state }: ReplayedLoan): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const me = useBook((book) => book.me);
  const [voiding, setVoiding] = useState<MoneyEntry>();
  const entries = moneyEntriesOf(file).sort((a, b) => compareEvents(b, a));
  // An older payment can be marked from its receipt.
  const myLatest = entries.find((entry) => entry.kind === "payment" && entry.collectorId === me.id);

  function voidTitle(entry: MoneyEntry): string {
    const amount = "amount" in entry ? format.money(entry.amount) : "";
    return t("loans.void.title", { entry: `${t(`activity.kind.${entry.kind}`)} ${amount}`.trim() });
  }

  function rowOf(entry: MoneyEntry): ReactElement {
    const action = can(me, "manage") && !entry.voidedAt && (
      <Button
        small
        variant="secondary"
        label={t("loans.void.button")}
        accessibilityLabel={voidTitle(entry)}
        onPress={() => setVoiding(entry)}
      />
    );
    if (entry.kind === "payment") {
      return (
        <>
          <PaymentRow payment={entry} split={state.payments.find(({ id }) => id === entry.id)} action={action} />
          {entry === myLatest && <MistakeButton payment={entry} />}
        </>
      );
    }
    const when = [format.day(entry.paidOn), "amount" in entry && format.money(entry.amount)];
    const lines = [when.filter(Boolean).join(" · "), "reason" in entry ? entry.reason : undefined];
    return <EntryRow entry={entry} title={t(`activity.kind.${entry.kind}`)} lines={lines} action={action} />;
  }

  return (
    <Card>
      {entries.length === 0 && (
        <EmptyState
          icon="receipt-outline"
          title={t("loans.detail.noPayments")}
          message={t("loans.detail.noPaymentsHint")}
        />
      )}
      <LatestFirst
        items={entries}
        renderItem={(entry) => (
          <Fragment key={entry.id}>
            {entry !== entries[0] && <Divider />}
            {rowOf(entry)}
          </Fragment>
        )}
      />
      {voiding && <VoidSheet entry={voiding} title={voidTitle(voiding)} onClose={() => setVoiding(undefined)} />}
    </Card>
  );
}
