// Reads documents back with other libraries than those that wrote them.
import { Readable } from "node:stream";
import { DomUtils, parseDocument } from "htmlparser2";
import { Tokenize } from "rtf-stream-parser";
import { getDocumentProxy } from "unpdf";

async function readPdfPage(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  const tags = JSON.stringify(await page.getStructTree());
  return {
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join(""),
    /** Each run of text, and how far from the page's left edge it starts. */
    runs: items.map(({ str, transform }) => ({ text: str, x: transform[4] })),
    links: (await page.getAnnotations()).map(({ url }) => url),
    pictures: tags.split('"role":"Figure"').length - 1,
  };
}

async function readPdf(file) {
  const pdf = await getDocumentProxy(new Uint8Array(file));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1)
    pages.push(await readPdfPage(await pdf.getPage(number)));
  return {
    pages,
    text: pages.map(({ text }) => text).join(" "),
    links: pages.flatMap(({ links }) => links),
    pictures: pages.reduce((sum, { pictures }) => sum + pictures, 0),
  };
}

function readHtml(file) {
  const page = parseDocument(file.toString());
  const all = (name) => DomUtils.getElementsByTagName(name, page);
  return {
    text: DomUtils.filter(({ type }) => type === "text", all("body"))
      .map(({ data }) => data)
      .join(" "),
    links: all("a").map(({ attribs }) => attribs.href),
    pictures: all("img").length,
  };
}

async function readRtf(file) {
  const tokens = await Readable.from([file]).pipe(new Tokenize()).toArray();
  const pieces = tokens.map(({ word, param, data }, index) => {
    if (word === "u") return String.fromCharCode(param);
    if (["\\", "{", "}"].includes(word)) return word;
    if (["line", "par", "cell"].includes(word)) return " ";
    // One character follows each \u, for readers that do not know it.
    return data
      ?.toString("latin1")
      .slice(tokens[index - 1].word === "u" ? 1 : 0);
  });
  const text = pieces.join("");
  return {
    text,
    links: [...text.matchAll(/HYPERLINK "(.+?)"/g)].map(([, url]) => url),
    pictures: tokens.filter(({ word }) => word === "pict").length,
  };
}

const READERS = { pdf: readPdf, html: readHtml, rtf: readRtf };

export const DOCUMENT_FORMATS = Object.keys(READERS);

/** Makes a report. Gives its `text` on one line, its `links`, and how many `pictures` it has. */
export async function readReport(scene, format, details?) {
  const read = await READERS[format](await scene.file(format, details));
  return { ...read, text: read.text.replace(/\s+/g, " ") };
}
