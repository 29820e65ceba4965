import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuickPaySheet } from "@/components/pay/QuickPaySheet";
import { StatementButton } from "@/components/reports/StatementButton";
import { Columns, ErrorState, IconButton, LoadingState, Screen, TopCard } from "@/components/ui";
import { VisitHistory } from "@/components/visits/VisitHistory";
import { statusTones } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { historyOf, type ClientHistory } from "@/lib/clients/history";
import { errorText } from "@/lib/i18n/errorText";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Client } from "@/shared/records";
import { ClientLoans } from "./ClientLoans";
import { ClientParticulars } from "./ClientParticulars";
import { ContactButtons } from "./ContactButtons";
import { DeleteClientButton } from "./DeleteClientButton";
import { MissingClient } from "./MissingClient";
import { PayingHabitCard } from "./PayingHabitCard";
import { PaymentHistory } from "./PaymentHistory";

export function ClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: Id }>();
  const { me, client } = useBook((book) => ({ me: book.me, client: book.clients.get(id) }));
  const today = useToday();
  const [payingLoanId, setPayingLoanId] = useState<Id | null>(null);
  const query = useBookQuery(["clientHistory", id, today], async (store) =>
    historyOf(await store.loanFilesOf(id), today),
  );
  const history = query.data;

  if (!client) return <MissingClient />;
  return (
    <Screen
      title={t("terms.client")}
      back="/clients"
      actions={
        can(me, "lend") && (
          <IconButton
            icon="create-outline"
            label={t("clients.form.editTitle")}
            onPress={() => router.push(`/clients/${id}/edit`)}
          />
        )
      }
    >
      <ClientTopCard client={client} history={history} />
      {query.isLoading && <LoadingState />}
      {query.error ? <ErrorState message={errorText(query.error, t)} onRetry={query.refetch} /> : null}
      {history && (
        <Columns>
          <>
            <ClientLoans clientId={id} loans={history.loans} onPay={setPayingLoanId} />
            {history.loans.length > 0 && <PaymentHistory payments={history.payments} loans={history.loans} />}
          </>
          <>
            <PayingHabitCard habit={history.habit} />
            <VisitHistory visits={history.visits} />
            <ClientParticulars client={client} />
            {history.loans.length > 0 && <StatementButton clientId={id} />}
            {can(me, "manage") && (
              <DeleteClientButton client={client} hasOpenLoan={history.debt.status !== undefined} />
            )}
          </>
        </Columns>
      )}
      <QuickPaySheet loanId={payingLoanId} onClose={() => setPayingLoanId(null)} />
    </Screen>
  );
}

function ClientTopCard({ client, history }: { client: Client; history?: ClientHistory }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const status = history?.debt.status;

  return (
    <TopCard
      title={client.name}
      subtitle={client.addressText}
      status={
        history &&
        (status ? { label: t(`status.${status}`), tone: statusTones[status] } : { label: t("clients.noOpenLoan") })
      }
      amounts={
        history?.loans.length
          ? [
              {
                label: t("clients.dueNow"),
                value: format.money(history.debt.amountDue),
                tone: status === "overdue" ? "danger" : "ink",
              },
              { label: t("terms.balance"), value: format.money(history.debt.balance) },
              { label: t("clients.paidSoFar"), value: format.money(history.paid) },
            ]
          : undefined
      }
    >
      <ContactButtons client={client} />
    </TopCard>
  );
}
