export { TemplateScreen as default } from "@/components/receipts/TemplateScreen";
