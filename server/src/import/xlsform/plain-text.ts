import { DomUtils, parseDocument } from "htmlparser2";

// Only tags that style text are taken out, so that `<your name>` and `a<b` stay.
const BREAK_TAG =
  /<\/?(br|p|div|h[1-6]|li|ul|ol|tr|table|hr|center)(\s[^<>]*|\/)?>/gi;
const INLINE_TAG =
  /<\/?(span|font|b|i|u|em|strong|a|small|big|sub|sup|img|td|th|tbody|thead)(\s[^<>]*|\/)?>/gi;

const MARKDOWN_HEADING = /^#{1,6}(?: +(?!of\b)|(?<=##)|(?=\p{Lu}\p{L}))/gmu;
const MARKDOWN_LINK = /\[([^[\]]+)\]\(([^()\s]+)\)/g;
const STARRED = /(?<![\\\d*])(\*{1,3})([^\s*][^*\n]*)\1(?![\d*])/g;
const UNDERSCORED =
  /(?<![\\\p{L}\p{N}_{])(_{1,2})([\p{L}\p{N}][^_\n]*)\1(?![\p{L}\p{N}_}])/gu;

function decodeEntities(text: string): string {
  if (!text.includes("&")) return text;
  return DomUtils.textContent(parseDocument(text.replaceAll("<", "&lt;")));
}

/** A label or a hint without its HTML and Markdown. */
export function plainText(styled = ""): string {
  return decodeEntities(styled.replace(BREAK_TAG, "\n").replace(INLINE_TAG, ""))
    .replace(MARKDOWN_HEADING, "")
    .replace(MARKDOWN_LINK, "$1 ($2)")
    .replace(STARRED, "$2")
    .replace(UNDERSCORED, "$2")
    .replace(/\\([*_#])/g, "$1")
    .replace(/[^\S\n]+/g, " ")
    .replace(/ ?\n ?/g, "\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}
