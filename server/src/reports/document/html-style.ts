import { PALETTE, TONES } from "../palette";
import { SIGNATURE_MM } from "./signature";

const { paper, holder, onHolderMuted, ground, ink, muted, line, action } =
  PALETTE;

const TONE_CLASSES = Object.entries(TONES).map(
  ([name, tone]) =>
    `.${name} { --band: ${tone.band}; --wash: ${tone.wash}; --ink: ${tone.ink} }`,
);

export const STYLE = `
${TONE_CLASSES.join("\n")}
* { box-sizing: border-box; margin: 0; print-color-adjust: exact }
body { color: ${ink}; font: 15px/1.4 "Public Sans", system-ui, sans-serif; overflow-wrap: anywhere }
bdi { white-space: pre-wrap }
a { color: ${action}; font-weight: 600 }
img { display: block; max-width: 100% }
svg { display: block; width: ${SIGNATURE_MM.width}mm; max-width: 100%; height: auto }
small, h4, .stamp { font-size: 0.75em; font-weight: 800; letter-spacing: 0.06em; text-transform: uppercase }
small { display: block }
.muted, .subtitle, .facts small, h3 span, h4, footer { color: ${muted} }

header { display: flex; gap: 2em; align-items: center; justify-content: space-between;
  padding-bottom: 1em; border-bottom: 3px solid ${holder}; color: ${holder}; font-size: 1.15em }
h1 { margin-top: 0.7em; font-size: 2.4em; line-height: 1.15; font-weight: 800 }
.subtitle { margin: 0.4em 0 1.3em; font-size: 1.15em }
footer { margin-top: 3em; font-size: 0.8em }

.figures { display: flex; flex-wrap: wrap; gap: 0.7em }
.figures p { flex: 1 1 8em; padding: 1em 1.2em; border-radius: 4px; background: var(--wash); color: var(--ink) }
.figures b { display: block; font-size: 2.6em; line-height: 1.2; font-weight: 800 }
.facts { display: grid; grid-template-columns: repeat(auto-fill, minmax(max(9em, 30%), 1fr)); gap: 1em; margin: 1.3em 0 }
.notice { margin: 0.5em 0; padding: 0.6em 0.9em; border-radius: 4px; background: var(--wash); color: var(--ink) }
.stamp { padding: 0.3em 0.6em; border-radius: 3px; background: var(--wash); color: var(--ink); white-space: nowrap }

.banner { display: flex; flex-wrap: wrap; gap: 0.5em; align-items: center; margin-top: 2.6em;
  padding: 0.9em 1.2em; border-radius: 14px 3px 3px 14px; background: ${holder}; color: ${paper} }
.banner div { flex: 1 1 16em }
.banner small { color: ${onHolderMuted} }
h2, h3 { font-size: 1.25em; font-weight: 800 }
h3 { display: flex; gap: 1em; align-items: baseline; justify-content: space-between; margin-top: 1.4em;
  padding-bottom: 0.3em; border-bottom: 2px solid ${holder}; color: ${holder} }
h3 span { flex: none; font-size: 0.8em; font-weight: 600 }
h4 { padding: 0.5em 0.8em; background: ${ground} }

table { width: 100%; border-collapse: collapse; table-layout: fixed }
tbody { border-bottom: 1px solid ${line} }
th, td { padding: 0.5em 0.6em; text-align: start; vertical-align: top }
th { width: 56%; font-weight: 400 }
th + td { font-weight: 600 }
td[colspan] { padding-top: 0 }
.pass th + td { color: ${TONES.go.ink} }
.finding { background: ${TONES.stop.wash} }
.finding th + td { color: ${TONES.stop.ink} }
.finding .stamp { float: right }
.files { display: flex; flex-wrap: wrap; gap: 0.5em; margin: 0.4em 0 0.2em }

.tag { margin-top: 0.7em; padding: 0.8em 1em; border: 1px solid ${line};
  border-left: 12px solid var(--band); border-radius: 12px 3px 3px 12px }
.tag div { display: flex; gap: 1em; align-items: start; justify-content: space-between }
.tag p { margin-top: 0.25em }

@media screen {
  html { background: ${ground} }
  body { max-width: 58em; min-height: 100vh; margin: auto; padding: min(3.5em, 5vw); background: ${paper} }
}
@media print {
  body { font-size: 9.5pt }
  .banner, .banner + .facts, h3, h4 { break-after: avoid }
  .banner, .facts, .tag, tbody, img { break-inside: avoid }
}
@page {
  margin: 16mm;
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt sans-serif; color: ${muted} }
}`;
