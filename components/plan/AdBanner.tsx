import type { ReactElement } from "react";
import { useServices } from "@/context/ServicesContext";
import { useUpgrade } from "@/hooks/useUpgrade";

export function AdBanner(): ReactElement | null {
  const { AdSlot } = useServices();
  const { premium } = useUpgrade();
  return AdSlot && !premium ? <AdSlot /> : null;
}
