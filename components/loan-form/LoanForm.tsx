import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FooterColumn } from "@/components/loans/FooterColumn";
import { Button, Card, Column, Columns, MoneyField, Notice, Screen } from "@/components/ui";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useLoanForm } from "@/hooks/useLoanForm";
import type { Purpose } from "@/lib/loans/purpose";
import { ClientPicker } from "./ClientPicker";
import { FormFooter, ScheduleLine } from "./FormFooter";
import { InstalmentFields } from "./InstalmentFields";
import { InterestFields } from "./InterestFields";
import { RareOptions } from "./RareOptions";
import { SchedulePreview } from "./SchedulePreview";
import { TypedField } from "./TypedField";

const TITLES = {
  simulate: "loanForm.simulator",
  create: "loans.new",
  edit: "loans.action.edit",
  renew: "loanForm.renewTitle",
} as const;

interface LoanFormProps {
  purpose: Purpose;
  /** Turns a simulation into a new loan, for a member who may lend. */
  onLend?: () => void;
}

export function LoanForm({ purpose, onLend }: LoanFormProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useLoanForm(purpose);
  const simulates = purpose.kind === "simulate";
  const simulatorFooter = form.proposed && (
    <>
      <ScheduleLine schedule={form.proposed.schedule} />
      {onLend && <Button label={t("loanForm.makeLoan")} onPress={onLend} />}
    </>
  );
  const footer = simulates ? simulatorFooter : <FormFooter form={form} />;

  return (
    <Screen
      title={t(TITLES[purpose.kind])}
      subtitle={simulates ? t("loanForm.simulatorHint") : undefined}
      back={!simulates && "/loans"}
      footer={footer && <FooterColumn>{footer}</FooterColumn>}
    >
      <Columns>
        <>
          {purpose.kind === "renew" && (
            <Notice icon="refresh" message={t("loanForm.renewal.owed", { amount: format.money(purpose.balance) })} />
          )}
          {purpose.kind === "create" && purpose.fromNotebook && form.savedCount === 0 && (
            <Notice icon="book-outline" message={t("loanForm.notebookHint")} />
          )}
          <Card>
            <Column gap={space.lg}>
              {!simulates && <ClientPicker form={form} />}
              <TypedField {...form.text("principal")} input={MoneyField} label={t("loans.facts.principal")} />
              <InterestFields form={form} />
            </Column>
          </Card>
          <Card>
            <Column gap={space.lg}>
              <InstalmentFields form={form} />
            </Column>
          </Card>
          <Card>
            <RareOptions form={form} />
          </Card>
        </>
        <SchedulePreview proposed={form.proposed} clientId={form.values.clientId} />
      </Columns>
    </Screen>
  );
}
