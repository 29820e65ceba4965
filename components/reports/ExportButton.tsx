import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button, type IconName } from "@/components/ui";
import { useExport, type MakeFile } from "@/hooks/useExport";
import { useFormat } from "@/hooks/useFormat";

export interface ButtonLook {
  small?: boolean;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface Props extends ButtonLook {
  /** Tells this export apart from others that are running. */
  name: string;
  label: string;
  icon: IconName;
  disabled?: boolean;
  make: MakeFile;
}

export function ExportButton({ name, label, make, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { progress, run } = useExport(name);
  return (
    <Button
      {...look}
      variant="secondary"
      label={progress && progress < 1 ? t("reports.working", { percent: format.percent(progress * 100) }) : label}
      busy={progress !== undefined}
      onPress={() => run(make)}
    />
  );
}
