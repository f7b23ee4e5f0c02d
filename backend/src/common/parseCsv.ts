import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Omits empty cells from each row. Throws with `fileName` and the line number of an invalid row. */
export function parseCsv<Row>(fileName: string, text: string, rowSchema: z.ZodType<Row>): Row[] {
  const [columns = [], ...lines] = parse(text, { bom: true, trim: true, relax_column_count: true });

  return lines.flatMap((cells, lineIndex) => {
    const entries = cells.flatMap((cell, index) => (cell ? [[columns[index] ?? cell, cell]] : []));
    if (entries.length === 0) return [];

    const row = rowSchema.safeParse(Object.fromEntries(entries));
    if (row.success) return [row.data];
    throw new Error(`${fileName}, line ${lineIndex + 2}: ${z.prettifyError(row.error)}`);
  });
}
