export { LoansScreen as default } from "@/components/loans/LoansScreen";
