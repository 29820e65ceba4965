import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Column, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { QUESTIONS, type Answers, type Question } from "@/lib/import/questions";
import { wordAnswer, wordQuestion } from "@/lib/import/wording";

interface Props {
  question: Question;
  answers: Answers;
  insist: boolean;
  onAnswer(answers: Answers): void;
}

export function QuestionChips({ question, answers, insist, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { topic } = question;
  const label = wordQuestion(question, t);
  return (
    <Column>
      <Text variant="strong">{label}</Text>
      <Chips
        label={label}
        hideLabel
        options={QUESTIONS[topic].map((value) => ({ value, label: wordAnswer(value, question, t, format) }))}
        value={answers[topic]}
        onChange={(value) => onAnswer({ [topic]: value })}
        error={insist && !answers[topic] ? t("importer.columns.answer") : undefined}
      />
    </Column>
  );
}
