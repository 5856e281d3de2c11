// Draws the blocks of ../blocks.ts. Users' text arrives as JSON strings, which
// Typst prints and never evaluates.

#let data = json(bytes(sys.inputs.data))
#let colours(named) = named.pairs().map(((name, hex)) => (name, rgb(hex))).to-dict()
#let palette = colours(data.palette)
#let tones = data.tones.pairs().map(((name, tone)) => (name, colours(tone))).to-dict()

#set document(title: data.title)
#set text(font: data.fonts, size: 9.5pt, fill: palette.ink, top-edge: 0.8em, bottom-edge: -0.2em)
#set par(leading: 0.35em, spacing: 0.6em)
#set page(
  paper: "a4",
  margin: (x: data.page.sideMargin * 1pt, top: 45pt, bottom: 60pt),
  footer-descent: 0pt,
  footer: {
    set text(size: data.page.footerSize * 1pt, fill: palette.muted, bottom-edge: "baseline")
    let number = if data.isWhole { context counter(page).display((at, last) => [Page #at of #last], both: true) }
    place(bottom, dy: -data.page.footerBaseline * 1pt, grid(
      columns: (1fr, 75pt),
      align: (bottom + left, bottom + right),
      data.footer, number,
    ))
  },
)

#let right-to-left = regex("^\P{L}*[\p{Arabic}\p{Hebrew}&&\p{L}]")
// Pasted text can have no-break spaces throughout, and would run off the page.
#let unusual-space = regex("[\t\u{a0}\u{2007}\u{202f}]")
// These scripts have no spaces, and Typst knows where their lines may break.
#let long-word = regex("[^\s\u{200b}\p{Han}\p{Hiragana}\p{Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]{25,}")

#let in-pieces(word, words) = {
  let characters = word.text.clusters()
  // Vowel marks make a word no wider.
  if characters.len() < 25 { return word }
  // A box leaves no trace in copied text, but beside these scripts it would reorder a number.
  let is-at-risk = words.contains(regex("[\p{Arabic}\p{Hebrew}]")) and not word.text.contains(regex("\p{L}"))
  characters.chunks(12).map(array.join).join(if is-at-risk { sym.zws } else { box() })
}

// Users' text takes its direction from its first letter, as in a browser, and
// a word that is too long for a line may break.
#let typed(words) = {
  let words = words.replace(unusual-space, " ")
  let shown = if words.contains(long-word) {
    show long-word: word => in-pieces(word, words)
    words
  } else { words }
  if words.contains(right-to-left) { block(text(dir: rtl, shown)) } else { shown }
}

#let caption(words, fill: palette.muted) = text(size: 7.5pt, weight: 800, fill: fill, words)

#let stamp((label, tone)) = box(
  fill: tones.at(tone).wash,
  radius: 2pt,
  inset: (x: 5pt, y: 3.5pt),
  caption(label, fill: tones.at(tone).ink),
)

#let picture(it, label) = image(it.jpeg, width: it.widthMm * 1mm, height: it.heightMm * 1mm, alt: label)

#let attachments(files) = if files.len() > 0 {
  let shown(file) = if file.picture == none {
    text(fill: palette.action, weight: 600, underline(offset: 2pt, file.label))
  } else { picture(file.picture, file.label) }
  block(above: 7pt, files.map(file => link(file.url, box(shown(file)))).join([ #h(2pt)]))
}

#let answer(row) = {
  let ink = if row.verdict == "finding" { tones.stop.ink } else if row.verdict == "pass" { tones.go.ink } else { palette.ink }
  text(weight: 600, fill: ink, typed(row.text))
  if row.verdict == "finding" [ #h(1fr) #caption("Finding", fill: ink)]
  if row.signature != none {
    image(bytes(row.signature), format: "svg", width: data.signatureMm * 1mm, alt: "Signature")
  }
}

// Stays on one page unless it is tall, since what cannot break is cut off.
#let kept-together(body) = layout(page => {
  let is-tall = measure(body, width: page.width).height > page.height / 2
  block(breakable: is-tall, body)
})

#let answer-grid = grid.with(columns: (56fr, 44fr), inset: (x: 6pt, y: 5.5pt))

#let row-cells(row) = {
  let fill = if row.verdict == "finding" { tones.stop.wash }
  let cells = (grid.cell(fill: fill, typed(row.label)), grid.cell(fill: fill, answer(row)))
  let rule = 0.5pt + palette.line
  if row.paragraphs == () and row.attachments == () { return (..cells, grid.hline(stroke: rule)) }

  let below = grid.cell(colspan: 2, fill: fill, inset: (top: 0pt), {
    for words in row.paragraphs { block(typed(words)) }
    attachments(row.attachments)
  })
  // The grid's own rule would also close each page of an answer that goes on.
  let whole = stack(answer-grid(..cells, below), line(length: 100%, stroke: rule))
  grid.cell(colspan: 2, inset: 0pt, kept-together(whole))
}

// A lone photo stands beside the words, and several below them.
#let tag-body(it) = {
  let words = {
    grid(
      columns: (auto, 1fr),
      gutter: 7pt,
      stamp(it.stamp),
      pad(top: 1.5pt, text(size: 10.5pt, weight: 600, typed(it.title))),
    )
    block(text(size: 8.5pt, fill: palette.muted, typed(it.detail)))
    for line in it.lines { block(typed(line)) }
  }
  let files = attachments(it.attachments)
  if it.attachments.len() == 1 { grid(columns: (1fr, auto), gutter: 12pt, words, files) } else { words + files }
}

#let draw = (
  title: it => {
    let name = text(size: 11pt, weight: 800, fill: palette.holder, typed(it.organization))
    block(width: 100%, stroke: (bottom: 2.5pt + palette.holder), inset: (bottom: 12pt), {
      if it.logo == none { name } else {
        grid(columns: (auto, 1fr), gutter: 20pt, align: (left, horizon + right), picture(it.logo, "Logo"), name)
      }
    })
    block(above: 20pt, text(size: 25pt, weight: 800, typed(it.title)))
    block(above: 8pt, below: 16pt, text(size: 11pt, fill: palette.muted, typed(it.subtitle)))
  },

  banner: it => block(
    above: 26pt,
    sticky: true,
    breakable: false,
    fill: palette.holder,
    radius: (left: 10pt, right: 2pt),
    inset: (x: 12pt, y: 10pt),
    grid(
      columns: (1fr, auto),
      gutter: 12pt,
      align: horizon,
      stack(
        spacing: 4pt,
        caption(it.subtitle, fill: palette.onHolderMuted),
        text(size: 12pt, weight: 800, fill: palette.paper, typed(it.title)),
      ),
      it.stamps.map(stamp).join(h(4pt)),
    ),
  ),

  figures: it => grid(
    columns: (1fr,) * calc.max(it.figures.len(), 2),
    gutter: 7pt,
    ..it.figures.map(figure => {
      let (wash, ink) = tones.at(figure.tone)
      set text(fill: ink)
      block(width: 100%, fill: wash, radius: 3pt, inset: 12pt, stack(
        spacing: 5pt,
        text(weight: 800, figure.label),
        text(size: 28pt, weight: 800, figure.value),
        text(size: 8.5pt, figure.detail),
      ))
    }),
  ),

  facts: it => block(above: 14pt, below: 12pt, sticky: true, grid(
    columns: (1fr,) * 3,
    column-gutter: 7pt,
    row-gutter: 11pt,
    ..it.facts.map(fact => stack(spacing: 4pt, caption(fact.label), typed(fact.value))),
  )),

  notice: it => block(
    width: 100%,
    fill: tones.caution.wash,
    radius: 3pt,
    inset: 8pt,
    text(fill: tones.caution.ink, typed(it.text)),
  ),

  heading: it => block(
    above: 18pt,
    below: 0.6pt,
    sticky: true,
    stroke: (bottom: 1.2pt + palette.holder),
    inset: (bottom: 6pt),
    grid(
      columns: (1fr, auto),
      gutter: 12pt,
      align: bottom,
      text(size: 12pt, weight: 800, fill: palette.holder, typed(it.text)),
      text(weight: 600, fill: palette.muted, it.aside),
    ),
  ),

  entry: it => block(width: 100%, spacing: 0pt, sticky: true, fill: palette.ground, inset: (x: 6pt, y: 5pt), caption(it.text)),

  rows: it => block(spacing: 0pt, answer-grid(..it.rows.map(row-cells).flatten())),

  tag: it => block(above: 8pt, kept-together(block(
    stroke: 0.6pt + palette.line,
    radius: (left: 9pt, right: 2pt),
    clip: true,
    grid(
      columns: (10pt, 1fr),
      grid.cell(fill: tones.at(it.stamp.tone).band, none),
      grid.cell(inset: 10pt, tag-body(it)),
    ),
  ))),
)

#for it in data.blocks { draw.at(it.kind)(it) }
