import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, ErrorNotice, List, ProgressBar, Row, Screen, Tabs, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { ImportReading } from "@/hooks/useImportReading";
import { useImportRoom } from "@/hooks/useImportRoom";
import type { CollectorChoices } from "@/lib/import/placing";
import type { Preview, PreviewRow } from "@/lib/import/preview";
import type { RowProblem } from "@/lib/import/problems";
import { rowsThatFit } from "@/lib/import/room";
import { wordProblem } from "@/lib/import/wording";
import { PlanRoom } from "./PlanRoom";
import { PreviewNotices } from "./PreviewNotices";
import { PreviewPlacing } from "./PreviewPlacing";
import { PreviewRowCard } from "./PreviewRowCard";
import { PreviewTotals } from "./PreviewTotals";

const TABS = ["problems", "fresh", "known"] as const;

interface Props {
  source: ImportReading;
  preview: Preview;
  collectors: CollectorChoices;
  /** How far a new preview has got, while it is being worked out. */
  share?: number;
  error?: string;
  onCollectors(choices: CollectorChoices): void;
  onDaysOff(): void;
  onBack(): void;
  onImport(rows: readonly PreviewRow[]): unknown;
}

export function PreviewStep(props: Props): ReactElement {
  const { source, collectors, share, error, onCollectors, onDaysOff, onBack, onImport } = props;
  const { rows, problems } = props.preview;
  const busy = share !== undefined;
  const { t } = useTranslation();
  const format = useFormat();
  const room = useImportRoom();
  const lists = useMemo(
    () => ({ problems, fresh: rows.filter((row) => row.isNew), known: rows.filter((row) => !row.isNew) }),
    [rows, problems],
  );
  const tabs = TABS.filter((name) => lists[name].length > 0);
  const [tab, setTab] = useState(tabs[0]);

  const fitting = useMemo(() => (room ? rowsThatFit(rows, room) : rows), [rows, room]);
  const count = fitting.filter((row) => row.isNew).length;

  function renderItem(item: PreviewRow | RowProblem): ReactElement {
    if ("client" in item) return <PreviewRowCard row={item} />;
    const { where, why } = wordProblem(item, source, t, format);
    return (
      <Card white edge="danger">
        <Column gap={2}>
          <Text variant="strong">{where}</Text>
          <Text>{why}</Text>
        </Column>
      </Card>
    );
  }

  const header = (
    <>
      {count < lists.fresh.length && (
        <PlanRoom warning={t("importer.plan.overflow", { fit: count, rows: format.number(lists.fresh.length) })} />
      )}
      <PreviewNotices fresh={lists.fresh} problems={problems} />
      {rows.length > 0 && <PreviewTotals rows={rows} source={source} onDaysOff={onDaysOff} />}
      <PreviewPlacing rows={fitting} choices={collectors} onChange={onCollectors} />
      {tabs.length === 1 ? (
        <Text variant="label">{t(`importer.preview.tabs.${tab}`)}</Text>
      ) : (
        <Tabs
          options={tabs.map((value) => ({
            value,
            label: t(`importer.preview.tabs.${value}`),
            count: lists[value].length,
          }))}
          value={tab}
          onChange={setTab}
        />
      )}
    </>
  );
  const footer = (
    <>
      <ErrorNotice message={error} />
      {busy && <ProgressBar value={share} label={t("importer.columns.preview")} />}
      <Row>
        <Button grow={count === 0} variant="secondary" label={t("common.back")} disabled={busy} onPress={onBack} />
        {count > 0 && (
          <Button
            grow
            label={t("importer.preview.import", { count, number: format.number(count) })}
            disabled={busy}
            onPress={() => onImport(fitting)}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen
      title={t("importer.title")}
      subtitle={t("importer.step", { step: 3 })}
      footer={footer}
      scroll={false}
      narrow
    >
      <List<PreviewRow | RowProblem>
        data={lists[tab]}
        keyOf={(item) => ("client" in item ? `${item.number}` : `${item.row} ${item.field}`)}
        kindOf={(item) => ("client" in item ? "row" : "problem")}
        renderItem={renderItem}
        header={header}
      />
    </Screen>
  );
}
