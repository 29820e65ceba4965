export { NewLoanScreen as default } from "@/components/loan-form/LoanFormScreens";
