import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like inArray, but sends one array parameter, so that it takes any number of values. */
export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)}::text[])`;
}
