// Reads documents back with other libraries than those that wrote them.
import { Readable } from "node:stream";
import { DomUtils, parseDocument } from "htmlparser2";
import { Tokenize } from "rtf-stream-parser";
import {
  extractImages,
  extractLinks,
  extractText,
  getDocumentProxy,
} from "unpdf";

async function readPdf(file) {
  const pdf = await getDocumentProxy(new Uint8Array(file));
  const { text: pages } = await extractText(pdf);
  return {
    pages,
    text: pages.join(" "),
    links: (await extractLinks(pdf)).links,
    pictures: (await extractImages(pdf, 1)).length,
  };
}

function readHtml(file) {
  const page = parseDocument(file.toString());
  const all = (name) => DomUtils.getElementsByTagName(name, page);
  return {
    text: DomUtils.innerText(all("body")),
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

/** Makes a report. Gives its `text` on one line, its `links`, and how many `pictures` it opens with. */
export async function readReport(scene, format, details?) {
  const read = await READERS[format](await scene.file(format, details));
  return { ...read, text: read.text.replace(/\s+/g, " ") };
}
