export { StartScreen as default } from "@/components/shell/StartScreen";
