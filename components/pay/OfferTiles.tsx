import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text, Touchable } from "@/components/ui";
import { colors, radius, space, TOUCH } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { QuickPay } from "@/hooks/useQuickPay";
import { tapFeedback } from "@/lib/device/haptics";
import { amountOffered, isTyped, type Offer } from "@/lib/pay/choice";

export function OfferTiles({ offers, pay }: { offers: readonly Offer[]; pay: QuickPay }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function choose(offer: Offer): void {
    tapFeedback();
    pay.change({ offer });
  }

  return (
    <Row wrap align="stretch">
      {offers.map((offer) => {
        const selected = offer === pay.form.offer;
        const color = selected ? colors.onInk : colors.ink;
        return (
          <Touchable
            key={offer}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            style={[styles.tile, offer === "other" && styles.quiet, selected && styles.selected]}
            onPress={() => choose(offer)}
          >
            <Column gap={2}>
              <Row between gap={space.xs}>
                <Text variant="strong" style={{ color }}>
                  {t(`pay.offer.${offer}`)}
                </Text>
                <Icon name={selected ? "checkmark-circle" : "ellipse-outline"} size={20} color={color} />
              </Row>
              {!isTyped(offer) && (
                <Text variant="heading" style={{ color }}>
                  {format.money(amountOffered(offer, pay.state))}
                </Text>
              )}
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: "40%",
    maxWidth: "100%",
    minHeight: TOUCH,
    padding: space.md,
    backgroundColor: colors.white,
    borderColor: colors.ink,
    borderRadius: radius.field,
    borderWidth: 1.5,
  },
  quiet: { borderColor: colors.border },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
});
