import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Button, Column, ProgressBar, Row, Section, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { CollectorResult } from "@/lib/dashboard/period";
import { FigureInset } from "./FigureLink";
import type { FigureScope } from "./figureLinks";

const SHOWN_AT_FIRST = 6;

export function CollectorsCard({ results, scope }: { results: CollectorResult[]; scope: FigureScope }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Section title={t("home.collectors")} icon="people" tone="promise">
      <Row wrap align="flex-start" gap={space.xl}>
        {results
          .slice(0, showsAll ? undefined : SHOWN_AT_FIRST)
          .map(({ member: { id, name }, collected, scheduled }) => (
            <Column key={id} role="group" aria-label={name} style={styles.result}>
              <Row>
                <Avatar name={name} />
                <Column grow gap={space.xs}>
                  <Row between>
                    <Text variant="strong">{name}</Text>
                    {scheduled > 0 && (
                      <Column>
                        <Text variant="title">{format.percent(Math.floor((100 * collected) / scheduled))}</Text>
                      </Column>
                    )}
                  </Row>
                  {scheduled > 0 && <ProgressBar value={collected / scheduled} label={name} />}
                </Column>
              </Row>
              <Row wrap>
                <FigureInset figure="collected" scope={{ ...scope, collectorId: id }} value={format.money(collected)} />
                <FigureInset figure="scheduled" scope={{ ...scope, collectorId: id }} value={format.money(scheduled)} />
              </Row>
            </Column>
          ))}
      </Row>
      {results.length > SHOWN_AT_FIRST && (
        <Button
          small
          variant="secondary"
          label={showsAll ? t("home.showFewer") : t("home.showAll", { number: results.length })}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
});
