import { MAX_LABEL_CHARACTERS } from "@fieldwork/core/limits";
import { explain, type Account } from "./account";
import { shortened } from "./shortened";

/** A label, hint or message within the limit. The row's account says if it was cut. */
export function fitted(text: string, account: Account): string {
  if (text.length > MAX_LABEL_CHARACTERS)
    explain(account, `A text was cut to ${MAX_LABEL_CHARACTERS} characters.`);
  return shortened(text, MAX_LABEL_CHARACTERS);
}
