import { email } from "@fieldwork/core/api/common";
import { reportMailRequest } from "@fieldwork/core/api/reports";
import { z } from "zod";

const QUOTED_NAME = /"[^"]*"(?=\s*<)/g;
const BETWEEN_PEOPLE = /[,;，；،\n]|(?<=>)/;
const WRAPPING = /^(mailto:|[<"'])+|[>"'.]+$/gi;

/** In "Ana Rossi <ana@example.com>", the words without an @ are a name. */
function addressesIn(text: string): string[] {
  return text
    .replace(QUOTED_NAME, " ")
    .split(BETWEEN_PEOPLE)
    .flatMap((person) => {
      const words = person.split(/[\s<]+/);
      return person.includes("<") && person.includes("@")
        ? words.filter((word) => word.includes("@"))
        : words;
    })
    .map((word) => word.replace(WRAPPING, ""))
    .filter((word) => word !== "" && word !== "and");
}

const typedAddresses = z.string().transform((text, context) => {
  const addresses = addressesIn(text);
  const wrong = addresses.find((address) => !email.safeParse(address).success);
  if (wrong) context.addIssue(`“${wrong}” is not an e-mail address.`);
  return [...new Set(addresses.map((address) => address.toLowerCase()))];
});

/** The request to mail a report, with `to` as people type or paste a list. */
export const typedMailRequest = reportMailRequest.extend({
  to: typedAddresses.pipe(reportMailRequest.shape.to),
});
