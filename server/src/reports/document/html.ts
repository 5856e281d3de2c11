import { html, raw } from "hono/html";
import { jpegUrl } from "../jpeg-url";
import type { ReportModel } from "../model/model";
import type { Attachment, Block, Picture, Row, Stamp } from "./blocks";
import { documentOf } from "./document";
import { STYLE } from "./html-style";

/** The `html` tag escapes every value that is not itself such markup. */
type Markup = ReturnType<typeof html>;

const NOTHING_BUT_ITSELF =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** One file that holds its own pictures and style. */
export async function* writeHtml(
  model: ReportModel,
): AsyncIterable<Uint8Array> {
  const { title, footer, blocks } = documentOf(model);
  yield Buffer.from(`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${NOTHING_BUT_ITSELF}">
    <style>${STYLE}</style>`);
  yield await bytesOf(html`<title>${title}</title>`);
  yield Buffer.from("</head><body>");
  for await (const block of blocks) yield await bytesOf(drawBlock(block));
  yield await bytesOf(html`<footer>${footer}</footer>`);
  yield Buffer.from("</body></html>");
}

async function bytesOf(markup: Markup): Promise<Buffer> {
  return Buffer.from(String(await markup));
}

/** Users' text, with its own line breaks and direction. */
function typed(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

function drawBlock(block: Block): Markup {
  switch (block.kind) {
    case "title":
      return html`<header>
          ${block.logo && drawPicture(block.logo, "Logo")}
          <strong>${typed(block.organization)}</strong>
        </header>
        <h1>${typed(block.title)}</h1>
        <p class="subtitle">${typed(block.subtitle)}</p>`;
    case "banner":
      return html`<div class="banner">
        <div>
          <small>${block.subtitle}</small>
          <h2>${typed(block.title)}</h2>
        </div>
        ${block.stamps.map(drawStamp)}
      </div>`;
    case "figures":
      return html`<div class="figures">
        ${block.figures.map(({ label, value, detail, tone }) => html`<p class="${tone}"><small>${label}</small> <b>${value}</b> ${detail}</p>`)}
      </div>`;
    case "facts":
      return html`<div class="facts">
        ${block.facts.map(({ label, value }) => html`<p><small>${label}</small> ${typed(value)}</p>`)}
      </div>`;
    case "notice":
      return html`<p class="notice caution">${typed(block.text)}</p>`;
    case "heading":
      return html`<h3>${typed(block.text)} <span>${block.aside}</span></h3>`;
    case "entry":
      return html`<h4>${block.text}</h4>`;
    case "rows":
      return html`<table>
        ${block.rows.map(drawRow)}
      </table>`;
    case "tag":
      return html`<div class="tag ${block.stamp.tone}">
        <div>
          <strong>${typed(block.title)}</strong> ${drawStamp(block.stamp)}
        </div>
        <p class="muted">${typed(block.detail)}</p>
        ${block.lines.map((line) => html`<p>${typed(line)}</p>`)}
        ${drawAttachments(block.attachments)}
      </div>`;
  }
}

function drawRow({
  label,
  text,
  verdict,
  paragraphs,
  signature,
  attachments,
}: Row): Markup {
  const answer = [
    typed(text),
    verdict === "finding" && drawStamp({ label: "Finding", tone: "stop" }),
    signature && raw(signature),
  ];
  const below = [
    ...paragraphs.map((words) => html`<p>${typed(words)}</p>`),
    drawAttachments(attachments),
  ];
  return html`<tbody class="${verdict}">
    <tr>
      <th scope="row">${typed(label)}</th>
      <td>${answer}</td>
    </tr>
    ${
      below.some(Boolean) &&
      html`<tr>
        <td colspan="2">${below}</td>
      </tr>`
    }
  </tbody>`;
}

function drawStamp({ label, tone }: Stamp): Markup {
  return html` <span class="stamp ${tone}">${label}</span>`;
}

function drawAttachments(attachments: Attachment[]): Markup | null {
  if (attachments.length === 0) return null;
  return html`<p class="files">
    ${attachments.map(({ label, url, picture }) => html`<a href="${url}">${picture ? drawPicture(picture, label) : label}</a>`)}
  </p>`;
}

function drawPicture({ jpeg, widthMm }: Picture, label: string): Markup {
  return html`<img
    alt="${label}"
    style="width: ${widthMm.toFixed(1)}mm"
    src="${raw(jpegUrl(jpeg))}"
  />`;
}
