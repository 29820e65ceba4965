import { receiptSlip } from "@/lib/documents/receipt";
import type { Slip } from "@/lib/documents/slip";
import { hasVoucher, voucherSlip } from "@/lib/documents/voucher";
import { cashLineOf } from "@/shared/cashLines";
import { can } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Payment, Refund, Settlement } from "@/shared/records";
import { useBookQuery, type BookQuery } from "./useBookQuery";
import { useDocumentContext } from "./useDocumentContext";

export interface Receipt {
  entry: Payment | Refund | Settlement;
  slip: Slip;
  phone?: string;
  /** A collector can read any receipt of their clients, but prints and shares only their own. */
  mayExport: boolean;
}

/** The slip for one entry of a loan. `data` stays undefined when this device does not hold the entry. */
export function useReceipt(loanId: Id, entryId: Id): BookQuery<Receipt> {
  const context = useDocumentContext();
  const query = useBookQuery(["receipt", loanId, entryId], async (store) => {
    const file = await store.loanFile(loanId);
    const entry = file?.entries.find(({ id }) => id === entryId);
    if (!file || !entry || !(entry.kind === "payment" || hasVoucher(entry))) return undefined;
    const opened = entry.kind === "renewal" && entry.renewedAs ? await store.loanFile(entry.renewedAs) : undefined;
    return { terms: file.loan.terms, client: store.client(file.loan.clientId), entry, opened: opened?.loan };
  });
  if (!query.data) return { ...query, data: undefined };

  const { entry, opened, ...account } = query.data;
  const slip =
    entry.kind === "payment" ? receiptSlip(context, account, entry) : voucherSlip(context, account, entry, opened);
  const hands = cashLineOf(entry)?.memberId ?? opened?.handedOver?.memberId;
  const mayExport = can(context.me, "readAll") || hands === context.me.id;
  return { ...query, data: { entry, slip, mayExport, phone: account.client?.phone } };
}
