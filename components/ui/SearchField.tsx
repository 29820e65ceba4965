import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import { IconButton } from "./Button";
import { TextField, type TextFieldProps } from "./TextField";

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <View style={styles.clear}>
      <IconButton
        variant="ghost"
        tone="muted"
        icon="close-circle"
        label={t("ui.clear")}
        onPress={() => props.onChangeText("")}
      />
    </View>
  );
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      suffix={props.value ? clear : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.md },
});
