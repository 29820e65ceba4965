import type { ReactElement } from "react";
import Svg, { Path, Polyline, Text } from "react-native-svg";
import { colors, fonts, space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { scaleBar, toScreen, type PlacedStop, type Size, type Viewport } from "@/lib/route/map";

/** Past this many stops, the line between them only hides the points. */
const LONGEST_TRAIL = 120;
const SCALE_PIXELS = 100;

interface MapPaperProps {
  placed: readonly PlacedStop[];
  viewport: Viewport;
  size: Size;
}

function linesAcross(length: number, through: number, step: number): number[] {
  const first = ((through % step) + step) % step;
  return Array.from({ length: Math.ceil((length - first) / step) }, (_, index) => first + index * step);
}

/** The ground under the points: a grid as wide as the scale bar, the way from stop to stop, and north. */
export function MapPaper({ placed, viewport, size }: MapPaperProps): ReactElement {
  const format = useFormat();
  const { width, height } = size;
  const { metres, pixels } = scaleBar(viewport, SCALE_PIXELS);
  const origin = toScreen({ x: 0, y: 0 }, viewport, size);
  const grid = [
    ...linesAcross(width, origin.x, pixels).map((x) => `M${x} 0V${height}`),
    ...linesAcross(height, origin.y, pixels).map((y) => `M0 ${y}H${width}`),
  ];
  const trail = placed.length > LONGEST_TRAIL ? [] : placed.map((stop) => toScreen(stop, viewport, size));
  const lettering = { fill: colors.muted, fontFamily: fonts.semibold, fontSize: 12 };

  return (
    <Svg width={width} height={height} aria-hidden>
      <Path d={grid.join("")} stroke={colors.line} />
      {trail.length > 1 && (
        <Polyline
          points={trail.map(({ x, y }) => `${x},${y}`).join(" ")}
          fill="none"
          stroke={colors.outline}
          strokeLinejoin="round"
          strokeWidth={2}
        />
      )}
      <Path d={`M${space.lg} ${height - 22}v6h${pixels}v-6`} fill="none" stroke={colors.muted} strokeWidth={2} />
      <Text x={space.lg} y={height - 28} {...lettering}>
        {metres < 1000 ? `${format.number(metres)} m` : `${format.number(metres / 1000)} km`}
      </Text>
      <Path d="M22 10l6 16l-6 -4l-6 4z" fill={colors.muted} />
      <Text x={22} y={40} textAnchor="middle" {...lettering}>
        N
      </Text>
    </Svg>
  );
}
