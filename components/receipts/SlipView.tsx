import type { ReactElement } from "react";
import { Column } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Slip } from "@/lib/documents/slip";
import { SlipActions } from "./SlipActions";
import { SlipPaper } from "./SlipPaper";

export function SlipView({ slip, phone }: { slip: Slip; phone?: string }): ReactElement {
  return (
    <Column gap={space.md}>
      <SlipPaper slip={slip} />
      <SlipActions slip={slip} phone={phone} />
    </Column>
  );
}
