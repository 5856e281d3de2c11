export type Operator =
  | "or"
  | "and"
  | "="
  | "!="
  | "<"
  | "<="
  | ">"
  | ">="
  | "+"
  | "-"
  | "*"
  | "div"
  | "mod";

/** A bare name: a column in a choice filter, or a key after `/` or inside `[]`. */
export type Name = { kind: "name"; name: string; at: number };

export type Call = {
  kind: "call";
  name: string;
  args: Expression[];
  at: number;
};

/** Operators of one precedence. A list, so that a long sum is not a deep tree. */
export type Chain = {
  kind: "chain";
  first: Expression;
  rest: { operator: Operator; operand: Expression }[];
};

export type Step =
  Name | { kind: "parent" } | { kind: "filter"; test: Expression };

/** What grammar.peggy builds. `at` is a place in the formula's text, from 0. */
export type Expression =
  | { kind: "literal"; value: string | number | boolean }
  | { kind: "reference"; key: string; at: number }
  | { kind: "context"; at: number }
  | { kind: "current"; at: number }
  | { kind: "path"; start: Expression; steps: Step[] }
  | Name
  | Call
  | Chain;

/** The key in `${key}`, `'${key}'` or `'/data/key'`, as jr:choice-name takes it. */
export function keyNamedBy(expression: Expression): string | undefined {
  if (expression.kind === "reference") return expression.key;
  if (expression.kind !== "literal") return undefined;
  const text = String(expression.value).trim();
  return text.startsWith("${")
    ? text.slice(2, -1).trim()
    : text.split("/").pop();
}
