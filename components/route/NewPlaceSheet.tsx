import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "@/components/ui";

interface NewPlaceSheetProps {
  name: string;
  last: number;
  /** Counted from 1. */
  onChoose(place: number): void;
  onClose(): void;
}

export function NewPlaceSheet({ name, last, onChoose, onClose }: NewPlaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [refused, setRefused] = useState(false);
  const range = t("route.order.placeRange", { last });

  function move(): void {
    const place = Number(text);
    if (!Number.isInteger(place) || place < 1 || place > last) return setRefused(true);
    onChoose(place);
    onClose();
  }

  return (
    <Sheet visible title={name} onClose={onClose} footer={<Button label={t("route.order.move")} onPress={move} />}>
      <TextField
        label={t("route.order.newPlace")}
        value={text}
        onChangeText={setText}
        onSubmitEditing={move}
        inputMode="numeric"
        autoFocus
        {...(refused ? { error: range } : { hint: range })}
      />
    </Sheet>
  );
}
