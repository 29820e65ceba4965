import { receiptSlip } from "@/lib/documents/receipt";
import type { Slip } from "@/lib/documents/slip";
import { hasVoucher, voucherSlip } from "@/lib/documents/voucher";
import type { Id } from "@/shared/primitives";
import type { Payment, Refund, Settlement } from "@/shared/records";
import { useBookQuery, type BookQuery } from "./useBookQuery";
import { useDocumentContext } from "./useDocumentContext";

export interface Receipt {
  entry: Payment | Refund | Settlement;
  slip: Slip;
  phone?: string;
}

/** The slip for one entry of a loan. `data` stays undefined when this device does not hold the entry. */
export function useReceipt(loanId: Id, entryId: Id): BookQuery<Receipt> {
  const context = useDocumentContext();
  const query = useBookQuery(["receipt", loanId, entryId], async (store) => {
    const file = await store.loanFile(loanId);
    const entry = file?.entries.find(({ id }) => id === entryId);
    if (!file || !entry || !(entry.kind === "payment" || hasVoucher(entry))) return undefined;
    const opened = entry.kind === "renewal" && entry.renewedAs ? await store.loanFile(entry.renewedAs) : undefined;
    return { loan: file.loan, entry, opened: opened?.loan };
  });
  if (!query.data) return { ...query, data: undefined };

  const { loan, entry, opened } = query.data;
  const account = { client: context.clients.get(loan.clientId), terms: loan.terms };
  const slip =
    entry.kind === "payment" ? receiptSlip(context, account, entry) : voucherSlip(context, account, entry, opened);
  return { ...query, data: { entry, slip, phone: account.client?.phone } };
}
