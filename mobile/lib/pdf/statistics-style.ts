import { PAGE_STYLE } from './page-style';

export const STATISTICS_STYLE = `${PAGE_STYLE}
body { font-size: 9pt; }
h3 { margin: 10pt 0 3pt; font-size: 10.5pt; break-after: avoid; }
section > p { margin: 4pt 0; }
svg { display: block; width: 100%; }
.whole, .tile, .finding { break-inside: avoid; }
.tiles { margin-top: 12pt; font-size: 0; }
.tile { display: inline-block; width: 32.3%; margin: 0 0.5% 5pt; padding: 6pt 8pt; background: #e8eefa; font-size: 9pt; vertical-align: top; }
.tile strong { display: block; font-size: 18pt; }
.finding { margin-bottom: 5pt; padding: 6pt 8pt; border-left: 3pt solid #8a4d00; background: #fff3de; }
.finding h3 { margin: 0; }
th, td { padding: 2pt 5pt; vertical-align: middle; }
th { width: auto; }
th.name { width: 32%; font-weight: normal; }
thead tr:first-child { border-bottom: 1px solid #ccd3dc; background: none; }
.figures { margin-bottom: 8pt; }
.figures th:first-child { width: 20%; }
.figure { width: 9.5%; overflow-wrap: normal; text-align: right; }
.bar { display: flex; height: 7pt; margin-top: 2pt; }
.bar i + i { border-left: 1.5pt solid #fff; }
.legend { font-size: 7.5pt; }
.legend b { margin-right: 5pt; white-space: nowrap; }
footer { margin-top: 6pt; padding-top: 4pt; }
code { font-size: 6.5pt; }
.definition { margin: 3pt 0; line-height: 1.3; font-size: 8pt; }
`;
