import type { Column } from './tables';

// Rows are sent as one array for each column, which PostgreSQL parses far faster than JSON objects.
// A value that all rows share, such as their scope id, is sent and parsed only once.

/** Encodes one column's values as a parameter of `buildRowsSql`. */
export function encodeColumn({ type }: Column, values: readonly unknown[]): unknown {
  if (type === 'json') return JSON.stringify(values);
  const elements = values.every((value) => value === values[0]) ? values.slice(0, 1) : values;
  // Only text needs pg's escaping, which is slow. The other types' JSON is valid in an array literal.
  return type === 'text' ? elements : `{${JSON.stringify(elements).slice(1, -1)}}`;
}

/** Returns a query that turns one parameter for each of `columns` back into rows. */
export function buildRowsSql(columns: readonly Column[]): string {
  const expansions = columns.map(({ name, type }, index) =>
    type === 'json'
      ? `json_array_elements($${index + 1}::json) as "${name}"`
      : `unnest($${index + 1}::${type}[]) as "${name}"`
  );
  const values = columns.map(({ name, type }, index) => {
    if (type === 'json') return `"${name}"`;
    const array = `($${index + 1}::${type}[])`;
    return `case when cardinality(${array}) = 1 then ${array}[1] else "${name}" end as "${name}"`;
  });
  return `select ${values.join(', ')} from (select ${expansions.join(', ')}) as expanded`;
}
