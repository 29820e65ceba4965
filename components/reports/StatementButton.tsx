import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBook } from "@/hooks/useBook";
import { statementPdf, type StatementOf } from "@/lib/documents/reports";
import { can } from "@/shared/permissions";
import { ExportButton, type ButtonLook } from "./ExportButton";

export function StatementButton({ small, grow, style, ...subject }: StatementOf & ButtonLook): ReactElement | null {
  const { t } = useTranslation();
  const { allowed, complete } = useBook((book) => ({ allowed: can(book.me, "readAll"), complete: book.complete }));
  if (!allowed) return null;
  return (
    <ExportButton
      {...{ small, grow, style }}
      name={`statement ${subject.loanId ?? subject.clientId}`}
      icon="document-text-outline"
      label={t("reports.statement.export")}
      // Until the first copy ends, a client's statement would lack their closed loans.
      disabled={!complete && subject.loanId === undefined}
      make={(job) => statementPdf(job, subject)}
    />
  );
}
