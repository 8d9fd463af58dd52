/** In points. */
export const PAGE_MARGIN = 40;

// Plain blocks and capped photo heights: iOS does not reliably follow page-break rules.
export const PAGE_STYLE = `
@page { size: A4; margin: ${PAGE_MARGIN}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #222b35; font: 10pt/1.4 'Helvetica Neue', Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
p, h1, h2 { margin: 0; }
header { padding-bottom: 10pt; border-bottom: 2pt solid #2c3e50; text-align: center; }
h1 { color: #2c3e50; font-size: 21pt; }
header p:first-of-type { font-size: 12pt; }
h2 { margin: 14pt 0 6pt; padding: 4pt 8pt; background: #2c3e50; color: #fff; font-size: 11pt; break-after: avoid; }
article { margin-top: 24pt; }
article h2 { margin: 8pt 0 2pt; padding: 0 8pt; background: none; color: #2c3e50; }
article h2.case { padding: 4pt 8pt; background: #2c3e50; color: #fff; font-size: 13pt; }
article .photos { padding: 0 8pt; }
article footer { margin-top: 6pt; padding: 0; border: 0; }
table { width: 100%; border-collapse: collapse; }
tr:nth-child(odd) { background: #f3f5f8; }
tr, img, footer { break-inside: avoid; }
th, td { padding: 3pt 8pt; text-align: left; vertical-align: top; }
th { width: 30%; color: #2c3e50; }
.photos { orphans: 1; widows: 1; }
img { display: inline-block; max-width: 48%; max-height: 190pt; margin: 0 2% 6pt 0; vertical-align: top; }
footer { margin-top: 16pt; padding-top: 8pt; border-top: 1px solid #ccd3dc; font-size: 8.5pt; text-align: center; }
code { display: block; overflow-wrap: anywhere; margin: 2pt 0; font: 9pt Menlo, 'DejaVu Sans Mono', monospace; }
.muted { color: #566270; font-size: 9pt; font-weight: normal; }
.typed { white-space: pre-wrap; }
.boxed { padding: 8pt; border: 1px solid #ccd3dc; border-radius: 3pt; }
.quoted { margin: 3pt 0; padding-left: 7pt; border-left: 2pt solid #196ec8; }
.internal { border-left: 2pt dashed #6b3fa0; font-style: italic; }
`;
