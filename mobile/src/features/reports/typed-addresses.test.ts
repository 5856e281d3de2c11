import { messagesByField } from "@fieldwork/core/api/errors";
import { expect, test } from "vitest";
import { typedMailRequest } from "./typed-addresses";

test.each([
  "ana@example.com, bo@example.com",
  "ana@example.com;bo@example.com;",
  " Ana@Example.com\r\n\r\nbo@example.com ana@example.com",
  "ana@example.com and bo@example.com.",
  "Ana Rossi <ana@example.com> Bo Li<bo@example.com>",
  '"Rossi, Ana" <ana@example.com>, mailto:bo@example.com',
])("%j names Ana and Bo", (to) => {
  expect(typedMailRequest.parse({ to }).to).toEqual([
    "ana@example.com",
    "bo@example.com",
  ]);
});

test.each([
  ["ana@example.com, bo@example", "“bo@example” is not an e-mail address."],
  [
    "ana@example.com bo.example.com",
    "“bo.example.com” is not an e-mail address.",
  ],
  [" , ", "Enter an e-mail address, such as ana@example.com."],
])("%j is refused, with the cause", (to, message) => {
  const { error } = typedMailRequest.safeParse({ to });

  expect(messagesByField(error)).toEqual({ to: message });
});
