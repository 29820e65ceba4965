export { FigureScreen as default } from "@/components/home/FigureScreen";
