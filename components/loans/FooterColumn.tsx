import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/components/ui";
import { space } from "@/constants/theme";
import { useWide } from "@/hooks/useWide";

/** In a wide window, keeps a two-column screen's footer under its right column. */
export function FooterColumn({ children }: { children: ReactNode }): ReactElement {
  return <Column style={useWide() && styles.rightHalf}>{children}</Column>;
}

const styles = StyleSheet.create({
  rightHalf: { width: "50%", alignSelf: "flex-end", paddingLeft: space.sm },
});
