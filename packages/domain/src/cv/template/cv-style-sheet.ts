/** Uses system fonts, which have every Polish and German letter, and no background, which printing may drop. */
export const CV_STYLE_SHEET = `
  @page { size: A4; margin: 16mm; }
  * { margin: 0; box-sizing: border-box; }
  html { background: #ffffff; color-scheme: only light; -webkit-text-size-adjust: 100%; }
  body {
    font: 10.5pt/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    font-variant-ligatures: none;
    color: #14202e;
    overflow-wrap: anywhere;
  }

  header { border-left: 4pt solid #ffb81c; padding-left: 12pt; }
  h1 { font-size: 27pt; line-height: 1.15; color: #14365c; }
  .trades { margin-top: 3pt; font-size: 13pt; font-weight: 600; }
  .headline { font-size: 11.5pt; color: #525f6c; }

  dl { display: flex; flex-wrap: wrap; gap: 6pt 20pt; margin-top: 14pt; }
  dt { font-size: 8.5pt; color: #525f6c; }
  dd { font-size: 10pt; }

  section { margin-top: 16pt; }
  h2 { padding-bottom: 3pt; border-bottom: 0.75pt solid #14365c; font-size: 12.5pt; color: #14365c; }
  h3 { font-size: inherit; }
  article { break-inside: avoid; }
  .entry { display: flex; gap: 4mm; padding-top: 4pt; }
  .entry.titled { padding-top: 7pt; }
  .label { flex: 0 0 40mm; color: #525f6c; }
  .details { color: #525f6c; }
  .text { white-space: pre-line; }

  @media screen {
    body { max-width: 210mm; margin: auto; padding: 20px; }
  }
  @media screen and (max-width: 500px) {
    h1 { font-size: 21pt; }
    .label { flex-basis: 24mm; font-size: 9.5pt; }
  }
`;
