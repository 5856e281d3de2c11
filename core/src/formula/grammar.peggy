// The part of XPath 1.0 that XLSForms use, with ${key} for a question.
// After a change here, run `npm run generate -w core`.

{{
// Parsing and evaluating recurse once a level, and a phone's stack is small.
const MAX_DEPTH = 100;

function chain(first, rest) {
  if (rest.length === 0) return first;
  return {
    kind: "chain",
    first,
    rest: rest.map(([operator, operand]) => ({ operator, operand })),
  };
}

function path(start, steps) {
  return steps.length === 0 ? start : { kind: "path", start, steps };
}
}}

{
let depth = 0;
}

Formula = _ @Or

Or       = first:And      rest:(@OrWord _ @And)*                     { return chain(first, rest); }
And      = first:Equality rest:(@AndWord _ @Equality)*               { return chain(first, rest); }
Equality = first:Order    rest:(@("=" / "!=") _ @Order)*             { return chain(first, rest); }
Order    = first:Sum      rest:(@("<=" / ">=" / "<" / ">") _ @Sum)*  { return chain(first, rest); }
Sum      = first:Product  rest:(@("+" / "-") _ @Product)*            { return chain(first, rest); }
Product  = first:Signed   rest:(@("*" / DivisionWord) _ @Signed)*    { return chain(first, rest); }

OrWord       = "or"i !Letter { return "or"; }
AndWord      = "and"i !Letter { return "and"; }
DivisionWord = @("div" / "mod") !Letter

Signed = signs:("-" _)* operand:Operand {
  if (signs.length === 0) return operand;
  const sign = signs.length % 2 === 0 ? 1 : -1;
  if (typeof operand.value === "number") {
    return { kind: "literal", value: sign * operand.value };
  }
  return chain({ kind: "literal", value: sign }, [["*", operand]]);
}

Operand
  = value:(Number / Text) _ { return { kind: "literal", value }; }
  / start:Start _ steps:Step* { return path(start, steps); }

Start
  = "${" key:$[^{}]+ "}" { return { kind: "reference", key: key.trim(), at: offset() }; }
  / "(" @Nested ")"
  / ".." { return path({ kind: "context", at: offset() }, [{ kind: "parent" }]); }
  / "." { return { kind: "context", at: offset() }; }
  / "current" _ "(" _ ")" { return { kind: "current", at: offset() }; }
  / name:Name _ "(" _ args:Arguments ")" { return { kind: "call", name: name.toLowerCase(), args, at: offset() }; }
  / name:Name { return { kind: "name", name, at: offset() }; }
  // Keys are unique in a form, so the last name of /data/group/key says it all.
  / names:(Slash @Name)+ { return { kind: "reference", key: names.pop(), at: offset() }; }

Step
  = "[" test:Nested "]" _ { return { kind: "filter", test }; }
  / "/.." _ { return { kind: "parent" }; }
  / Slash name:Name _ { return { kind: "name", name, at: offset() + 1 }; }

// Looking ahead puts the error of `${a} / 2` on the slash, not after it.
Slash = &("/" Letter) "/"

Arguments
  = &")" { return []; }
  / Nested|1.., ","|

// Nothing else can match where this fails, so a failure need not undo Deeper.
Nested = Deeper _ inner:Or { depth -= 1; return inner; }

Deeper = "" {
  depth += 1;
  if (depth > MAX_DEPTH) error(`Use at most ${MAX_DEPTH} levels of brackets.`);
}

Number = ([0-9]+ ("." [0-9]*)? / "." [0-9]+) ("e"i [+-]? [0-9]+)? { return Number(text()); }

Text
  = "'" @$[^']* "'"
  / '"' @$[^"]* '"'
  // Phone keyboards and word processors curl quotes as they are typed.
  / [‘’] @$[^‘’]* [‘’]
  / [“”] @$[^“”]* [“”]

Name   = $(Letter (Letter / [0-9.:-])*)
Letter = [A-Za-z_\u00C0-\u1FFF\u3040-\uD7FF]

_ = [ \t\r\n\u00A0]*
