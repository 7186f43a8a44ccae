import type { Line } from '@cuebird/domain/clips/clip';
import { getTableColumns, inArray } from 'drizzle-orm';
import { groupBy, omit } from 'es-toolkit';

import { clipLines } from '../clips/tables';
import type { Database } from '../database/connection';

/** Returns the lines of several clips in dialogue order, by clipId. */
export async function loadLinesByClipId(
  database: Database,
  clipIds: string[],
): Promise<Partial<Record<string, Line[]>>> {
  const lines = await database
    .select(omit(getTableColumns(clipLines), ['preparedText', 'reference']))
    .from(clipLines)
    .where(inArray(clipLines.clipId, clipIds))
    .orderBy(clipLines.index);
  return groupBy(lines, (line) => line.clipId);
}
