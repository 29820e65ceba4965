import type { ReactElement } from "react";
import { Chip, Column, FilterBar, TextField, type TextFieldProps } from "@/components/ui";

// Most of these are hard to find on a phone's keyboard.
const SYMBOLS = ["$", "R$", "S/", "Q", "RD$", "₡", "₲", "Bs", "L", "C$", "€", "£", "₹", "₱", "₦", "KSh"];

export function CurrencyField(props: TextFieldProps): ReactElement {
  return (
    <Column>
      <TextField autoCorrect={false} autoComplete="off" {...props} />
      <FilterBar>
        {SYMBOLS.map((symbol) => (
          <Chip
            key={symbol}
            label={symbol}
            selected={symbol === props.value}
            onPress={() => props.onChangeText(symbol)}
          />
        ))}
      </FilterBar>
    </Column>
  );
}
