import { useWindowDimensions } from "react-native";
import { widths } from "@/constants/theme";

export function useWide(): boolean {
  return useWindowDimensions().width >= widths.wideWindow;
}
