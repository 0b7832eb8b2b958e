import { artworkColors, themes } from '@/theme/colors';
import { mixColors } from '@/theme/mix-colors';

const colors = themes.light;
const HEADER_BACKDROP = mixColors(artworkColors.blueBackdrop, artworkColors.white, 0.4);

export const DOCUMENT_STYLES = `
@page { size: A4; margin: 16mm; }
@page { @bottom-right { content: counter(page) ' / ' counter(pages); color: ${colors.textMuted}; font: 8pt sans-serif; } }
body { margin: 0; color: ${colors.text}; font: 10.5pt/1.45 Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif; -webkit-print-color-adjust: exact; }
header { overflow: hidden; margin-bottom: 16pt; padding: 18pt; border-radius: 9pt; background: ${artworkColors.brand}; color: ${artworkColors.white}; }
header:has(img) { background: linear-gradient(100deg, ${artworkColors.brand} 45%, ${HEADER_BACKDROP}); }
header img { float: right; width: 190pt; margin: 0 0 0 12pt; }
header b { font-size: 9pt; letter-spacing: 3pt; }
header p { margin: 2pt 0 0; }
h1 { margin: 12pt 0 0; font-size: 20pt; line-height: 1.2; }
h2 { margin: 18pt 0 6pt; font-size: 13pt; break-after: avoid; }
h1, p, li, td { white-space: pre-wrap; overflow-wrap: anywhere; }
p, ul { margin: 6pt 0; }
ul { padding-left: 14pt; }
li { margin-bottom: 3pt; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 5pt 10pt 5pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
th:last-child, td:last-child { padding-right: 0; }
th, small, footer { color: ${colors.textMuted}; font-size: 9pt; font-weight: normal; }
tr, img, .figures, .notice { break-inside: avoid; }
.shortText, .number { white-space: nowrap; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.annotated { break-after: avoid; }
.annotated td { padding-bottom: 0; border-bottom: none; overflow-wrap: break-word; }
.note td { padding-top: 1pt; color: ${colors.textMuted}; font-size: 8pt; }
.total td { border-top: 1pt solid ${colors.text}; border-bottom: none; font-weight: bold; }
.facts th { width: 40%; font-size: inherit; }
.figures { display: flex; gap: 8pt; margin: 8pt 0; }
.figures div { flex: 1; padding: 10pt; border: 0.5pt solid ${colors.border}; border-radius: 9pt; }
.figures b { display: block; font-size: 15pt; }
.notice { margin-top: 12pt; padding: 10pt; border-radius: 9pt; background: ${colors.fill}; }
img { max-width: 48%; max-height: 80mm; margin: 4pt 1% 4pt 0; border-radius: 6pt; vertical-align: top; }
footer { margin-top: 20pt; }
`;
