import type { LeaderboardQuery } from '@cuebird/domain/community/leaderboards';
import type { LearningLanguage } from '@cuebird/domain/languages';
import type { LocalDate } from '@cuebird/domain/localDate';
import { sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/connection';

export function getBoardKey(
  { board, clipId }: LeaderboardQuery,
  lang: LearningLanguage,
  weekStart: LocalDate,
): string {
  return clipId ? `clip/${clipId}` : `${board}/${lang}/${weekStart}`;
}

/** Each work that has a publication, once for each of its three boards, keyed as by getBoardKey. */
const WORKS_BY_BOARD = sql`
  works
  join publications on publications.work_id = works.id
  cross join lateral (values
    (concat_ws('/', 'weeklyScore', works.lang, to_char(week_start, 'YYYY-MM-DD')), false),
    (concat_ws('/', 'weeklyWorks', works.lang, to_char(week_start, 'YYYY-MM-DD')), true),
    (concat_ws('/', 'clip', works.clip_id), false)
  ) as boards (board_key, counts_works)`;

/**
 * Recomputes the entries to which the matching works contribute. A score is the sum of the best
 * score on each clip. A member's boost plays no part, and a work with a copied take is unranked.
 */
export async function refreshLeaderboardEntries(
  transaction: Database,
  isChangedWork: SQL,
): Promise<void> {
  const changedEntries = sql`select works.user_id, board_key from ${WORKS_BY_BOARD} where ${isChangedWork}`;
  await transaction.execute(
    sql`delete from leaderboard_entries where (user_id, board_key) in (${changedEntries})`,
  );
  await transaction.execute(sql`
    insert into leaderboard_entries (board_key, user_id, value, work_count, reached_at)
    select board_key, user_id,
      case when counts_works then count(*) else sum(overall) filter (where is_best_on_clip) end,
      count(*),
      max(finished_at) filter (where counts_works or is_best_on_clip)
    from (
      select board_key, counts_works, works.user_id, overall, finished_at,
        row_number() over (partition by board_key, works.user_id, clip_id order by overall desc, finished_at) = 1
          as is_best_on_clip
      from ${WORKS_BY_BOARD}
      where (works.user_id, board_key) in (${changedEntries})
        and works.status = 'published' and not has_copied_take
    ) as ranked_works
    group by board_key, user_id, counts_works`);
}
