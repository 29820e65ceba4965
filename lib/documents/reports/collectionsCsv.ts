import { nameIn, type DocumentContext } from "@/lib/documents/context";
import type { CsvColumn } from "@/lib/documents/csv";
import { receiptNumberOf } from "@/shared/records";
import type { ClientLine } from "./collections";
import { isVoided } from "./history";

/** Headings are the same in every language, so that a formula or a program built on one export reads the next. */
export function paymentColumns({ t, areas, members }: DocumentContext): CsvColumn<ClientLine>[] {
  const [valid, voided] = [t("reports.valid"), t("documents.voided")];
  const tenders = { cash: t("documents.tender.cash"), transfer: t("documents.tender.transfer") };
  return [
    { heading: "date", text: ({ day }) => day },
    { heading: "client", text: ({ client }) => client?.name },
    { heading: "amount", cents: ({ amount }) => amount },
    { heading: "toPrincipal", cents: ({ principal }) => principal },
    { heading: "toInterest", cents: ({ interest }) => interest },
    { heading: "toCharges", cents: ({ charges }) => charges },
    { heading: "toCredit", cents: ({ credit }) => credit },
    { heading: "tender", text: ({ tender }) => tender && tenders[tender] },
    { heading: "receipt", text: ({ payment }) => payment && receiptNumberOf(payment) },
    { heading: "collector", text: ({ takenBy }) => nameIn(members, takenBy) },
    { heading: "area", text: ({ client }) => nameIn(areas, client?.areaId) },
    { heading: "idNumber", text: ({ client }) => client?.idNumber },
    { heading: "status", text: (line) => (isVoided(line) ? voided : valid) },
    { heading: "voidedAmount", cents: ({ voidedAmount }) => voidedAmount ?? 0 },
    { heading: "voidReason", text: ({ payment }) => payment?.voidReason },
    { heading: "loanId", text: ({ loanId }) => loanId },
    { heading: "paymentId", text: ({ id }) => id },
  ];
}
