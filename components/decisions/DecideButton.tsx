import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, ErrorNotice, toast } from "@/components/ui";
import { useSave } from "@/hooks/useSave";
import type { Draft } from "@/shared/changes";

interface Props {
  label: string;
  drafts: Draft[];
  secondary?: boolean;
}

/** A decision that needs no second question. Its failure shows on a line of its own in the row of actions. */
export function DecideButton({ label, drafts, secondary }: Props): ReactElement {
  const { t } = useTranslation();
  const { save, error } = useSave();
  return (
    <>
      <Button
        small
        grow
        variant={secondary ? "secondary" : "primary"}
        label={label}
        onPress={async () => (await save(drafts)) && toast(t("common.saved"))}
      />
      {error ? (
        <View style={styles.error}>
          <ErrorNotice message={error} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  error: { width: "100%" },
});
