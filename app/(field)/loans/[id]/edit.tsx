export { EditLoanScreen as default } from "@/components/loan-form/LoanFormScreens";
