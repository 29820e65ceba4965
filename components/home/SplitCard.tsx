import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, Row, Section, Text } from "@/components/ui";
import { colors, space, tones } from "@/constants/theme";
import { useCharts } from "@/hooks/useCharts";
import { useFormat } from "@/hooks/useFormat";
import type { Totals } from "@/shared/digest";
import { FigureLine } from "./FigureLink";
import type { FigureScope } from "./figureLinks";
import { PlotSurface } from "./PlotSurface";

const RADIUS = 80;
const HOLE_RADIUS = 56;
const PARTS = [
  { figure: "principal", tone: "ink" },
  { figure: "interest", tone: "success" },
  { figure: "charges", tone: "warning" },
  { figure: "credit", tone: "info" },
] as const;

export function SplitCard({ totals, scope }: { totals: Totals; scope: FigureScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = PARTS.filter(({ figure }) => totals[figure] > 0);

  return (
    <Section title={t("home.split")} icon="pie-chart" tone="info">
      {parts.length === 0 ? (
        <Text tone="muted">{t("home.noPayments")}</Text>
      ) : (
        <Row wrap gap={space.lg} style={styles.centred}>
          <Ring parts={parts} totals={totals} />
          <Column gap={0} style={styles.key}>
            {parts.map((part) => (
              <FigureLine key={part.figure} {...part} scope={scope} value={format.money(totals[part.figure])} />
            ))}
          </Column>
        </Row>
      )}
      {totals.byTransfer > 0 && (
        <FigureLine figure="byTransfer" scope={scope} value={format.money(totals.byTransfer)} />
      )}
      {totals.renewedIncome > 0 && (
        <FigureLine figure="renewedIncome" scope={scope} value={format.money(totals.renewedIncome)} />
      )}
    </Section>
  );
}

function Ring({ parts, totals }: { parts: (typeof PARTS)[number][]; totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const charts = useCharts();
  const [touched, setTouched] = useState<string | undefined>("interest");
  const chosen = parts.find((part) => part.figure === touched) ?? parts[0];
  const share = format.percent((100 * totals[chosen.figure]) / totals.collected, 1);
  const name = t(`home.figure.${chosen.figure}`);

  function touch(x: number, y: number): void {
    // The slices run clockwise from the top.
    const turn = (Math.atan2(x - RADIUS, RADIUS - y) / (2 * Math.PI) + 1) % 1;
    let reached = 0;
    setTouched(parts.find(({ figure }) => (reached += totals[figure]) > turn * totals.collected)?.figure);
  }

  return (
    <PlotSurface label={`${name}: ${share}`} style={styles.ring} onTouch={touch}>
      {charts && (
        <charts.PieChart
          donut
          data={parts.map(({ figure, tone }) => ({ value: totals[figure], color: tones[tone].color }))}
          radius={RADIUS}
          innerRadius={HOLE_RADIUS}
          innerCircleColor={colors.card}
          strokeWidth={2}
          strokeColor={colors.card}
        />
      )}
      <View style={[styles.hole, styles.centred]}>
        <Text variant="heading" tone={chosen.tone} maxFontSizeMultiplier={1.3}>
          {share}
        </Text>
        <Text variant="small" align="center" maxFontSizeMultiplier={1.3}>
          {name}
        </Text>
      </View>
    </PlotSurface>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  key: { flexGrow: 1, flexShrink: 1, flexBasis: 230 },
  ring: { width: 2 * RADIUS + 2, height: 2 * RADIUS + 2 },
  hole: { position: "absolute", inset: RADIUS - HOLE_RADIUS },
});
