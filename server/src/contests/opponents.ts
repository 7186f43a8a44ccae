import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/connection';
import {
  areFriends,
  checkAreFriends,
  checkCanContact,
  hasBlock,
  isPairOf,
} from '../friends/relations';
import { contests } from './tables';

async function areLobbyOpponents(
  database: Database,
  learnerId: string,
  otherId: string,
): Promise<boolean> {
  const isPastContest = and(
    eq(contests.kind, 'open'),
    inArray(contests.state, ['finished', 'expired']),
    isPairOf([contests.challengerId, contests.opponentId], learnerId, otherId),
  );
  return (await database.$count(contests, isPastContest)) > 0;
}

/** A friend can be challenged, and so can a past opponent from the lobby, for a rematch. */
export async function canChallenge(
  database: Database,
  learnerId: string,
  opponentId: string,
): Promise<boolean> {
  if (await hasBlock(database, learnerId, opponentId)) return false;
  return (
    (await areFriends(database, learnerId, opponentId)) ||
    areLobbyOpponents(database, learnerId, opponentId)
  );
}

/** Throws the reason for which canChallenge is false. */
export async function checkCanChallenge(
  database: Database,
  learnerId: string,
  opponentId: string,
): Promise<void> {
  await checkCanContact(database, learnerId, opponentId);
  if (!(await areLobbyOpponents(database, learnerId, opponentId)))
    await checkAreFriends(database, learnerId, opponentId);
}
