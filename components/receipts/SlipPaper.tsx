import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StoredImage } from "@/components/media/StoredImage";
import { Text } from "@/components/ui";
import { colors, radius, space, tones } from "@/constants/theme";
import { filledSections, type Fact, type Slip } from "@/lib/documents/slip";

/** A longer figure would not fit one line of a small phone at full size. */
const LONGEST_LARGE_FIGURE = 16;

function FactLine({ label, value, strong }: Fact): ReactElement {
  const variant = strong ? "strong" : "body";
  return (
    <View style={styles.fact} accessible>
      <Text variant={variant} tone={strong ? "ink" : "muted"}>
        {label}
      </Text>
      <Text variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

function Caption({ text }: { text?: string }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="small" tone="muted" align="center">
      {text}
    </Text>
  );
}

/** The slip as the client will get it. */
export function SlipPaper({ slip }: { slip: Slip }): ReactElement {
  const { t } = useTranslation();
  const { logoKey, stamp, headline, signature, footer } = slip;

  return (
    <View style={styles.paper} role="article" aria-label={slip.title}>
      <View style={styles.block}>
        {logoKey && <StoredImage mediaKey={logoKey} label={t("documents.logo.label")} style={styles.logo} />}
        <Text variant="heading" align="center">
          {slip.business}
        </Text>
        <Caption text={slip.header} />
      </View>
      <View style={[styles.block, styles.ruled]}>
        <Text variant="label" align="center">
          {[slip.title, slip.reference].filter(Boolean).join(" · ")}
        </Text>
        {stamp && (
          <Text variant="heading" tone="danger" align="center" style={styles.stamp}>
            {stamp}
          </Text>
        )}
        {headline && (
          <Text
            variant={headline.value.length > LONGEST_LARGE_FIGURE ? "heading" : "figure"}
            tone={stamp ? "muted" : "ink"}
            align="center"
          >
            {headline.value}
          </Text>
        )}
        <Caption text={headline?.label} />
      </View>
      {filledSections(slip).map((facts, section) => (
        <View key={section} style={[styles.block, styles.ruled]}>
          {facts.map((fact, index) => (
            <FactLine key={index} {...fact} />
          ))}
        </View>
      ))}
      {signature && (
        <View style={[styles.block, styles.ruled]}>
          <StoredImage mediaKey={signature.key} label={signature.caption} style={styles.signature} />
          <Caption text={signature.caption} />
        </View>
      )}
      {footer ? (
        <View style={[styles.block, styles.ruled]}>
          <Caption text={footer} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  block: { gap: space.xs, paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderTopColor: colors.line },
  fact: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  value: { flexGrow: 1, flexShrink: 1 },
  logo: { width: "100%", height: 52 },
  signature: { width: "100%", height: 88 },
  stamp: {
    alignSelf: "center",
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: tones.danger.color,
    textTransform: "uppercase",
  },
});
