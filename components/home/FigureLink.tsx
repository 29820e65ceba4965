import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Row, Text, Touchable } from "@/components/ui";
import { colors, radius, space, tones, TOUCH, type Tone } from "@/constants/theme";
import type { Figure } from "@/lib/dashboard/figures";
import { openFigure, type FigureScope } from "./figureLinks";

interface Props {
  figure: Figure;
  scope: FigureScope;
  value: string;
  tone?: Tone;
}

/** A figure on a line of its own. A tone gives it the dot of a chart's key. */
export function FigureLine({ figure, scope, value, tone, strong }: Props & { strong?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable style={styles.line} onPress={() => openFigure(figure, scope)}>
      {tone && <View style={[styles.dot, { backgroundColor: tones[tone].color }]} />}
      <Row grow wrap between style={styles.words}>
        <Text variant={strong ? "strong" : "body"} tone={strong ? "ink" : "muted"}>
          {t(`home.figure.${figure}`)}
        </Text>
        <Text variant={strong ? "title" : "strong"} align="right" style={styles.value}>
          {value}
        </Text>
      </Row>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

/** A figure in a box, to stand beside others in a wrapping row. */
export function FigureInset({ figure, scope, value, tone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable style={styles.inset} onPress={() => openFigure(figure, scope)}>
      <Row between>
        <Text variant="small">{t(`home.figure.${figure}`)}</Text>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </Row>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH, flexDirection: "row", alignItems: "center", gap: space.sm },
  dot: { width: 12, height: 12, borderRadius: radius.round },
  words: { rowGap: 0 },
  value: { flexGrow: 1 },
  inset: {
    flexGrow: 1,
    minWidth: "40%",
    maxWidth: "100%",
    gap: 2,
    padding: 10,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
  },
});
