export { LoanScreen as default } from "@/components/loans/LoanScreen";
