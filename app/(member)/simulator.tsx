export { SimulatorScreen as default } from "@/components/loan-form/LoanFormScreens";
