import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "@/constants/theme";
import { fold } from "@/lib/search/text";
import { Button } from "./Button";
import type { Option } from "./Chips";
import { Icon } from "./Icon";
import { Column } from "./Layout";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEARCH_FROM = 10;
const PAGE_SIZE = 40;

export interface Choice<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  visible,
  onClose,
  ...choice
}: Choice<Value> & { visible: boolean; onClose: () => void }): ReactElement {
  function choose(value: Value): void {
    onClose();
    choice.onChange(value);
  }
  return (
    <Sheet visible={visible} onClose={onClose} title={choice.label}>
      <OptionList {...choice} onChange={choose} />
    </Sheet>
  );
}

function OptionList<Value>({ label, options, value, onChange }: Choice<Value>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const [limit, setLimit] = useState(PAGE_SIZE);
  const wanted = fold(query.trim());
  const matches = options.filter((option) => fold(`${option.label} ${option.hint ?? ""}`).includes(wanted));

  return (
    <>
      {options.length >= SEARCH_FROM && (
        <SearchField label={t("common.search")} value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" aria-label={label}>
        {matches.slice(0, limit).map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              style={[styles.option, selected && styles.selected]}
            >
              {option.icon && <Icon name={option.icon} />}
              <Column grow gap={2}>
                <Text variant={selected ? "strong" : "body"}>{option.label}</Text>
                {option.hint ? <Text variant="small">{option.hint}</Text> : null}
              </Column>
              {selected && <Icon name="checkmark-circle" />}
            </Touchable>
          );
        })}
      </View>
      {matches.length === 0 && (
        <Text tone="muted" align="center">
          {t("ui.noMatches")}
        </Text>
      )}
      {matches.length > limit && (
        <Button small variant="secondary" label={t("common.showMore")} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  selected: { backgroundColor: colors.inset },
});
