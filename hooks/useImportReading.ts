import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState } from "react";
import type { Columns } from "@/lib/import/fields";
import type { Answers } from "@/lib/import/questions";
import { readBook, type Reading } from "@/lib/import/readBook";
import type { Table } from "@/lib/import/table";

export interface ChosenFile {
  id: string;
  name: string;
  tables: Table[];
}

export interface ImportReading {
  table: Table;
  columns: Columns;
  answers: Answers;
  /** While `isReading`, it is that of the choices before. */
  reading?: Reading;
  isReading: boolean;
  /** The user has changed a match or answered a question. */
  hasChoices: boolean;
  chooseTable(table: Table): void;
  match(column: number, field: keyof Columns | undefined): void;
  answer(answers: Answers): void;
}

/** The user's choices about a file, and the file as read with them. */
export function useImportReading(file: ChosenFile): ImportReading {
  const suggestedFor = (table: Table) => ({ table, columns: table.columns, answers: {} as Answers });
  const [choices, setChoices] = useState(suggestedFor(file.tables[0]));
  const { table, columns, answers } = choices;
  const { data: reading, isFetching } = useQuery({
    queryKey: ["import", file.id, table.name, columns, answers],
    queryFn: ({ signal }) =>
      readBook(table, columns, answers, () => {
        if (signal.aborted) throw new Error("The choices have changed.");
      }),
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
    throwOnError: true,
  });

  return {
    ...choices,
    reading,
    isReading: isFetching,
    hasChoices: columns !== table.columns || Object.keys(answers).length > 0,
    chooseTable: (next) => setChoices(suggestedFor(next)),
    match(column, field) {
      const others = Object.fromEntries(Object.entries(columns).filter(([, taken]) => taken !== column));
      setChoices({ ...choices, columns: field ? { ...others, [field]: column } : others });
    },
    answer: (more) => setChoices({ ...choices, answers: { ...answers, ...more } }),
  };
}
