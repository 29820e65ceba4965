import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AuditTrail } from "@/components/activity/AuditTrail";
import { Tabs } from "@/components/ui";
import { LoanEntries } from "./LoanEntries";
import { LoanSchedule } from "./LoanSchedule";
import type { ReplayedLoan } from "./WithLoan";

const TABS = ["schedule", "payments", "history"] as const;
type Tab = (typeof TABS)[number];

export function LoanRecords({ file, state }: ReplayedLoan): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>(state.closed ? "payments" : "schedule");
  const options = TABS.map((value) => ({
    value,
    label: t(`loans.detail.tab.${value}`),
    count: (value === "payments" && state.payments.length) || undefined,
  }));
  return (
    <>
      <Tabs options={options} value={tab} onChange={setTab} />
      {tab === "schedule" && <LoanSchedule state={state} />}
      {tab === "payments" && <LoanEntries file={file} state={state} />}
      {tab === "history" && <AuditTrail loanId={file.loan.id} />}
    </>
  );
}
