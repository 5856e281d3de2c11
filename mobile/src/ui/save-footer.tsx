import { counted } from "@fieldwork/core/wording";
import type { ReactNode } from "react";
import { Banner } from "./banner";
import { Button } from "./button";
import type { Action } from "./use-action";

type Props = { label: string; action: Action<[]> };

/** The button of a long form, which also tells of faults that are scrolled out of sight. */
export function SaveFooter({ label, action }: Props): ReactNode {
  const faults = Object.keys(action.fieldErrors).length;
  return (
    <>
      <Banner
        tone="stop"
        message={
          faults > 0 ? `Check ${counted(faults, "field")} above.` : action.error
        }
      />
      <Button label={label} busy={action.busy} onPress={action.run} />
    </>
  );
}
