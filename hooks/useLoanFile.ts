import type { Id } from "@/shared/primitives";
import type { LoanFile } from "@/shared/records";
import { useBookQuery, type BookQuery } from "./useBookQuery";

export function useLoanFile(loanId: Id | null | undefined): BookQuery<LoanFile | undefined> {
  return useBookQuery(["loanFile", loanId], async (store) => (loanId ? store.loanFile(loanId) : undefined), {
    enabled: Boolean(loanId),
  });
}
