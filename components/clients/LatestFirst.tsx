import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";

const AT_FIRST = 5;
const EACH_TIME = 20;

interface LatestFirstProps<Item> {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
}

/** The start of a long history, and more on request. */
export function LatestFirst<Item>({ items, renderItem }: LatestFirstProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_FIRST);
  return (
    <>
      {items.slice(0, count).map(renderItem)}
      {items.length > count && (
        <Button small variant="ghost" label={t("common.showMore")} onPress={() => setCount(count + EACH_TIME)} />
      )}
    </>
  );
}
