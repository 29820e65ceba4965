import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useServices } from "@/context/ServicesContext";
import { useUpgrade } from "@/hooks/useUpgrade";

export function AdBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { AdSlot } = useServices();
  const { premium } = useUpgrade();
  if (!AdSlot || premium) return null;
  return (
    <Column gap={space.xs}>
      <Text variant="label">{t("plan.advertisement")}</Text>
      <AdSlot />
    </Column>
  );
}
