import { getTableColumns, sql } from 'drizzle-orm';
import { mapValues, omit, snakeCase } from 'es-toolkit';

import type { Database } from '../database/connection';
import { words } from './tables';

const COLUMNS = getTableColumns(words);
const RECORD_TYPE = Object.entries(COLUMNS)
  .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
  .join(', ');

/** Inserts the batches of serializeWords, replacing the stored words with the same ids. */
export async function saveWords(transaction: Database, wordBatches: string[]): Promise<void> {
  for (const batch of wordBatches) {
    await transaction
      .insert(words)
      .select(sql`select * from jsonb_to_recordset(${batch}::jsonb) as (${sql.raw(RECORD_TYPE)})`)
      .onConflictDoUpdate({
        target: words.id,
        set: mapValues(omit(COLUMNS, ['id']), (_column, name) =>
          sql.raw(`excluded.${snakeCase(name)}`),
        ),
        setWhere: sql`${words} is distinct from excluded`,
      });
  }
}
