import type { Page } from '@cuebird/domain/api/pages';
import type { z } from 'zod';

import { ApiError } from './apiError';

/** Returns the sort key that cursor encodes, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  schema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalidRequest', 'cursor is not a nextCursor of this call');
  }
}

/** Builds a page from rows that were queried with limit + 1. */
export function createPage<Row, Item>(
  rows: Row[],
  limit: number,
  convertRow: (row: Row) => Item,
  getSortKey: (row: Row) => unknown,
): Page<Item> {
  const hasNextPage = rows.length > limit;
  return {
    items: rows.slice(0, limit).map((row) => convertRow(row)),
    nextCursor: hasNextPage
      ? Buffer.from(JSON.stringify(getSortKey(rows[limit - 1]))).toString('base64url')
      : null,
  };
}
