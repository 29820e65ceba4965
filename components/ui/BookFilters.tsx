import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useBook } from "@/hooks/useBook";
import { can, seesArea } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import { Chip } from "./Chips";
import type { IconName } from "./Icon";
import { OptionSheet } from "./OptionSheet";

interface FilterProps {
  value: Id | undefined;
  onChange: (id: Id | undefined) => void;
}

interface NameFilterProps extends FilterProps {
  label: string;
  allLabel: string;
  icon: IconName;
  items: readonly { id: Id; name: string }[];
}

/** A chip that narrows a screen to one of some named records. */
export function NameFilter({ label, allLabel, icon, items, value, onChange }: NameFilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  const named = items
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const shown = items.find((item) => item.id === value)?.name ?? allLabel;
  return (
    <>
      <Chip
        icon={icon}
        trailingIcon="chevron-down"
        label={shown}
        accessibilityLabel={`${label}: ${shown}`}
        selected={value !== undefined}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        onClose={() => setOpen(false)}
        label={label}
        options={[{ value: undefined, label: allLabel }, ...named]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

export function AreaFilter(props: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const areas = useBook((book) => book.areas.filter((area) => seesArea(book.me, area.id)));
  if (areas.length === 0 && !props.value) return null;
  return (
    <NameFilter
      {...props}
      label={t("terms.area")}
      allLabel={t("filters.allAreas")}
      icon="location-outline"
      items={areas}
    />
  );
}

export function CollectorFilter(props: FilterProps): ReactElement | null {
  const { t } = useTranslation();
  const readsAll = useBook((book) => can(book.me, "readAll"));
  // Former collectors stay, since their payments do.
  const collectors = useBook((book) =>
    book.members.filter((member) => member.role !== "viewer" && (member.userId || !member.active)),
  );
  if (!readsAll || collectors.length < 2) return null;
  return (
    <NameFilter
      {...props}
      label={t("terms.collector")}
      allLabel={t("filters.allCollectors")}
      icon="person-outline"
      items={collectors}
    />
  );
}
