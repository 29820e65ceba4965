import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Column, Text, TextField } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import { CHOICES, FIGURES, isFigure, type Answers, type Figure, type Question } from "@/lib/import/questions";
import { wordAnswer, wordCause, wordQuestion } from "@/lib/import/wording";

interface Props {
  answers: Answers;
  /** The user has tried to go on, so a missing answer is pointed out. */
  insist: boolean;
  onAnswer(answers: Answers): void;
}

function TypedAnswer({ topic, answers, insist, onAnswer }: Props & { topic: Figure }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [text, setText] = useState(answers[topic] ?? "");
  const isRate = topic === "rate";
  const fault = text.trim()
    ? wordCause(isRate ? "notRate" : "notCount", text, t, format)
    : t("importer.columns.typeFigure");
  return (
    <TextField
      label={t(`importer.field.${topic}`)}
      inputMode={isRate ? "decimal" : "numeric"}
      autoComplete="off"
      suffix={isRate ? "%" : undefined}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onAnswer({ [topic]: FIGURES[topic](typed.trim()) });
      }}
      error={insist && !answers[topic] ? fault : undefined}
    />
  );
}

export function OpenQuestion({ question, ...props }: Props & { question: Question }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { answers, insist, onAnswer } = props;
  const { topic } = question;
  const label = wordQuestion(question, t);
  return (
    <Column>
      <Text variant="strong">{label}</Text>
      {isFigure(topic) ? (
        <TypedAnswer topic={topic} {...props} />
      ) : (
        <Chips
          label={label}
          hideLabel
          options={CHOICES[topic].map((value) => ({ value, label: wordAnswer(value, question, t, format) }))}
          value={answers[topic]}
          onChange={(value) => onAnswer({ [topic]: value })}
          error={insist && !answers[topic] ? t("importer.columns.answer") : undefined}
        />
      )}
    </Column>
  );
}
