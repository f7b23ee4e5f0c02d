import { PALETTES } from '@/shared/theme/tokens';
import { safeHtml, type SafeHtml } from './html';

const { text, quiet, line, edge } = PALETTES.light;

/** Uses no background colours, which print dialogs omit by default. */
export function renderStyles(accentColor: string): SafeHtml {
  return safeHtml`<style>
    @page { margin: 16mm 16mm 18mm; }
    * { box-sizing: border-box; margin: 0; }
    body {
      font: 10pt/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif;
      color: ${text};
      overflow-wrap: anywhere;
    }
    header { border-bottom: 2.5pt solid ${accentColor}; padding-bottom: 9pt; }
    header p { font-size: 11pt; }
    h1 { font-size: 24pt; line-height: 1.25; letter-spacing: -0.01em; }
    h2 { margin-top: 20pt; font-size: 9pt; letter-spacing: 0.08em; text-transform: uppercase; color: ${accentColor}; }
    h3 { margin-top: 11pt; padding-bottom: 3pt; font-size: 11.5pt; }
    h3 span { margin-left: 4pt; font-size: 10pt; font-weight: 400; }
    h2, h3 { break-after: avoid; }
    h2 + .row, h2 + .columns { margin-top: 6pt; }
    b { font-weight: 600; }
    code { padding: 1pt 5pt; border: 0.75pt solid ${edge}; border-radius: 4pt; font: 600 10pt ui-monospace, Menlo, monospace; }
    .quiet { color: ${quiet}; }
    .multiline { white-space: pre-wrap; }
    .row { display: flex; gap: 10pt; padding: 4.5pt 0; border-top: 0.75pt solid ${line}; break-inside: avoid; }
    .lead { flex: none; width: 72pt; font-variant-numeric: tabular-nums; }
    .main { flex: 1; min-width: 0; }
    .end { flex: none; max-width: 35%; text-align: right; font-variant-numeric: tabular-nums; }
    .columns { columns: 3; column-gap: 16pt; }
    .columns h3 { margin-top: 0; font-size: 10pt; }
    .columns section { padding-bottom: 9pt; break-inside: avoid; }
    .checklist-item { display: flex; gap: 6pt; padding: 1.5pt 0; }
    .checkbox { flex: none; width: 10pt; height: 10pt; margin-top: 2pt; border: 0.75pt solid ${edge}; border-radius: 2.5pt; font-size: 8pt; line-height: 8.5pt; text-align: center; }
  </style>`;
}
