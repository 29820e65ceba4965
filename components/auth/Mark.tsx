import type { ReactElement } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors } from "@/constants/theme";

/** An open ring with a dot closing it: a round, and its last stop. The icons in assets/ are the same drawing. */
export function Mark({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.ink} />
      <Path d="M74 50A24 24 0 1 1 50 26" fill="none" stroke={colors.page} strokeWidth={10} strokeLinecap="round" />
      <Circle cx={67.5} cy={32.5} r={7.5} fill={colors.page} />
    </Svg>
  );
}
