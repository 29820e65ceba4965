import type { PillProps } from "@/components/ui";
import { statusTones } from "@/constants/theme";
import type { Translate } from "@/lib/i18n";
import type { LoanSummary } from "@/shared/digest";
import type { Balances } from "@/shared/lending";

/** A loan that was renewed or written off owes nothing, but calling it paid would mislead. */
export function statusPill({ status, daysLate }: Balances, closedBy: LoanSummary["closedBy"], t: Translate): PillProps {
  if (closedBy === "renewal") return { label: t("loans.status.renewed"), tone: "info" };
  if (closedBy === "writeOff") return { label: t("loans.status.writtenOff"), tone: "warning" };
  const label = status === "overdue" ? t("loans.status.late", { count: daysLate }) : t(`status.${status}`);
  return { label, tone: statusTones[status] };
}
