import type { ReplayedLoan } from "@/components/loans/WithLoan";

/** These sheets are mounted only while open, so each starts afresh. */
export interface LoanSheetProps extends ReplayedLoan {
  onClose(): void;
}
