import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Column, ProgressBar, Row, Text, textRoom } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useWide } from "@/hooks/useWide";
import { tallyByArea, tallyOf, type Stop, type Tally } from "@/lib/route";

function shareCollected({ collected, expected }: Tally): number {
  return collected >= expected ? Math.sign(collected) : collected / expected;
}

export const RouteProgress = memo(function RouteProgress({ stops }: { stops: readonly Stop[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const areas = useBook((book) => book.areas);
  const [unfolded, setUnfolded] = useState(useWide());
  const total = tallyOf(stops);
  const hasAreas = stops.some((stop) => stop.client.areaId !== stops[0].client.areaId);

  return (
    <Card>
      <Row gap={0} wrap>
        <Column gap={0} style={[styles.flexible, { flexBasis: textRoom(170) }]}>
          <Text variant="heading">{t("route.collected", { amount: format.money(total.collected) })}</Text>
          <Text variant="small">{t("route.ofExpected", { amount: format.money(total.expected) })}</Text>
        </Column>
        {hasAreas && (
          <Button
            small
            variant="ghost"
            icon={unfolded ? "chevron-up" : "chevron-down"}
            label={t("route.byArea")}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Row>
      <ProgressBar value={shareCollected(total)} tone="success" label={t("route.collectedToday")} />
      {hasAreas && unfolded && (
        <Row wrap gap={space.lg}>
          {Array.from(tallyByArea(stops), ([areaId, tally]) => (
            <AreaTally
              key={areaId ?? ""}
              name={areas.find((area) => area.id === areaId)?.name ?? t("terms.noArea")}
              tally={tally}
            />
          ))}
        </Row>
      )}
    </Card>
  );
});

function AreaTally({ name, tally }: { name: string; tally: Tally }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Column gap={space.xs} style={[styles.flexible, { flexBasis: textRoom(260) }]}>
      <Row between wrap>
        <Text variant="strong">{name}</Text>
        <Text variant="small">
          {t("route.someOf", { some: format.money(tally.collected), all: format.money(tally.expected) })}
        </Text>
      </Row>
      <ProgressBar value={shareCollected(tally)} tone="ink" label={name} />
    </Column>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1, flexShrink: 1 },
});
