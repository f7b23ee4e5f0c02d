import { z } from 'zod';

/** Reads comma-separated rows under a header. A bad row throws with its file and line. */
export function parseTable<Row>(fileName: string, text: string, rowSchema: z.ZodType<Row>): Row[] {
  const [columns = [], ...lines] = text
    .split('\n')
    .map((line) => line.split(',').map((cell) => cell.trim()));

  return lines.flatMap((cells, lineIndex) => {
    const filled = cells.flatMap((cell, index) => (cell ? [[columns[index] ?? cell, cell]] : []));
    if (filled.length === 0) return [];

    const row = rowSchema.safeParse(Object.fromEntries(filled));
    if (row.success) return [row.data];
    throw new Error(`${fileName}, line ${lineIndex + 2}: ${z.prettifyError(row.error)}`);
  });
}
