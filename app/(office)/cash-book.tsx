export { CashBookScreen as default } from "@/components/cash/CashBookScreen";
