import type { LearnerSummary } from '@cuebird/domain/community/learners';

/** Returns the selection of a LearnerSummary from the users table or an alias of it. */
export function getLearnerSummaryColumns<Table extends Record<keyof LearnerSummary, unknown>>(
  table: Table,
): Pick<Table, keyof LearnerSummary> {
  return { id: table.id, displayName: table.displayName, avatarId: table.avatarId };
}
