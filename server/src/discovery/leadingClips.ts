import { not, sql, type SQL } from 'drizzle-orm';

import { clips } from '../clips/tables';

export const CATALOGUE_ORDER = sql`${clips.sortOrder}, ${clips.id}`;

interface LeadingClipQuery {
  condition: SQL | undefined;
  isPoorFit: SQL;
  /** Orders the poor fits. */
  order: SQL;
  limit: number;
}

/**
 * Selects the ids of limit clips: the good fits in the catalogue's order, then the poor fits. The
 * good fits come from an index, and the poor fits are sorted only when too few good ones exist.
 */
export function selectLeadingClipIds({
  condition,
  isPoorFit,
  order,
  limit,
}: LeadingClipQuery): SQL {
  const selectIds = (fit: SQL, fitOrder: SQL): SQL =>
    sql`(select ${clips.id} from ${clips} where ${condition} and ${fit} order by ${fitOrder} limit ${limit})`;
  return sql`(${selectIds(not(isPoorFit), CATALOGUE_ORDER)} union all ${selectIds(isPoorFit, order)} limit ${limit})`;
}
