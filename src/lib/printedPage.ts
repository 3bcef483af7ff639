import { i18n } from '@/i18n';
import { lightPalette } from '@/theme/palette';
import { markup, type Markup } from './markup';

const { ink, inkSoft, line } = lightPalette;

// A print job loads no assets, so the page takes the system's own typeface.
const paperStyles = `
@page { size: A4; margin: 16mm; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${ink}; font: 12px/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.5px; }
h2, thead th { color: ${inkSoft}; font-size: 10px; font-weight: 600; letter-spacing: 0.7px;
  text-transform: uppercase; }
h2 { break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 5px 0; border-bottom: 1px solid ${line}; font-weight: 400; text-align: left; }
tr > * + * { padding-left: 14px; }
.number { text-align: right; white-space: nowrap; }
.soft { color: ${inkSoft}; }
.total > * { border-bottom: 0; font-weight: 700; }
`;

/** A whole A4 document for `documents.sharePdf`. `styles` is not escaped: keep users' text out. */
export function printedPage(page: { title: string; styles: string; body: Markup }): string {
  return markup`<!doctype html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<title>${page.title}</title>
<style>${{ markup: paperStyles + page.styles }}</style>
</head>
<body>${page.body}</body>
</html>`.markup;
}
