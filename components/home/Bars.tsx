import { memo, useDeferredValue, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton, Row, Text, Touchable } from "@/components/ui";
import { colors, fonts, radius, space, tones, TOUCH, type Tone } from "@/constants/theme";
import { useCharts } from "@/hooks/useCharts";
import { useFormat } from "@/hooks/useFormat";
import type { Cents } from "@/shared/primitives";
import { PlotSurface } from "./PlotSurface";

const HEIGHT = 130;
const AXIS_WIDTH = 52;
const WIDEST_BAR = 44;
/** Appended to a colour, for the bars that are not chosen. */
const FADED = "80";

export interface Bar {
  amount: Cents;
  title: string;
  detail: string;
  onOpen(): void;
}

interface Props {
  label: string;
  bars: readonly Bar[];
  /** Spread under the chart: one for each bar, or only for the ends. */
  ticks: readonly string[];
  tone: Tone;
  /** The bar that is read out until another is touched. */
  initial: number;
}

/** A round number a little above the tallest bar. */
function axisTop(largest: Cents): Cents {
  const step = 10 ** Math.floor(Math.log10(Math.max(largest, 1000) / 2.5));
  return Math.ceil(largest / step) * step;
}

const Plot = memo(function Plot({
  bars,
  tone,
  chosen,
  width,
}: Pick<Props, "bars" | "tone"> & { chosen: number; width: number }) {
  const charts = useCharts();
  const format = useFormat();
  if (!charts || width <= 0) return null;
  const slot = width / bars.length;
  const barWidth = Math.min(slot * 0.72, WIDEST_BAR);
  // Given to the axis, since a browser would apply the library's `initialSpacing` twice.
  const indent = (slot - barWidth) / 2;
  const top = axisTop(Math.max(...bars.map((bar) => bar.amount)));
  const { color } = tones[tone];
  return (
    <charts.BarChart
      data={bars.map((bar, index) => ({ value: bar.amount, frontColor: index === chosen ? color : color + FADED }))}
      width={width - indent}
      height={HEIGHT}
      maxValue={top}
      noOfSections={2}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={0}
      endSpacing={0}
      barBorderTopLeftRadius={3}
      barBorderTopRightRadius={3}
      yAxisLabelTexts={[0, top / 2, top].map(format.compact)}
      yAxisLabelWidth={AXIS_WIDTH + indent}
      yAxisTextStyle={styles.axis}
      yAxisThickness={0}
      xAxisColor={colors.border}
      rulesColor={colors.border}
      disablePress
      disableScroll
    />
  );
});

export function Bars({ label, bars, ticks, tone, initial }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();
  const chosen = Math.max(0, Math.min(touched ?? initial, bars.length - 1));
  const { amount, title, detail, onOpen } = bars[chosen];
  const eachHasTick = ticks.length === bars.length;

  return (
    <>
      <PlotSurface
        label={label}
        style={styles.plot}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width - AXIS_WIDTH)}
        onTouch={(x) => setTouched(Math.floor(((x - AXIS_WIDTH) / width) * bars.length))}
      >
        <Plot bars={bars} tone={tone} chosen={useDeferredValue(chosen)} width={width} />
      </PlotSurface>
      <Row aria-hidden between gap={0} style={styles.ticks}>
        {ticks.map((tick, index) => (
          <Text key={index} variant="small" align="center" style={eachHasTick && styles.grow}>
            {tick}
          </Text>
        ))}
      </Row>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t("home.previousBar", { chart: label })}
          disabled={chosen === 0}
          onPress={() => setTouched(chosen - 1)}
        />
        <Touchable aria-live="polite" style={styles.readout} onPress={onOpen}>
          <Text variant="title">{format.money(amount)}</Text>
          <Text variant="small" align="center">{`${title} · ${detail}`}</Text>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t("home.nextBar", { chart: label })}
          disabled={chosen === bars.length - 1}
          onPress={() => setTouched(chosen + 1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT + 22 },
  axis: { fontFamily: fonts.regular, fontSize: 12, color: colors.muted },
  ticks: { marginLeft: AXIS_WIDTH, marginTop: -space.lg },
  grow: { flex: 1 },
  readout: {
    flex: 1,
    minHeight: TOUCH,
    alignItems: "center",
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
});
