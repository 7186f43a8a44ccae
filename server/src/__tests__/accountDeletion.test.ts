import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { setPublished } from '@cuebird/dev/server/testing/community';
import { HARBOUR_CLIP_ID } from '@cuebird/dev/server/testing/dubbing';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  requestCodeEndpoint,
} from '@cuebird/domain/accounts/endpoints';
import { recordActivityEndpoint } from '@cuebird/domain/activity/endpoints';
import { setWorkLikeEndpoint } from '@cuebird/domain/community/publications';
import { setClipLikeEndpoint } from '@cuebird/domain/discovery/endpoints';
import {
  createReportEndpoint,
  decideReportsEndpoint,
  decideUploadEndpoint,
} from '@cuebird/domain/moderation/endpoints';
import { recordPlanEventsEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { createCardAnswers, createPrivateResources, TODAY } from './accountData';

/** A new table must cascade from users, or be listed here because it holds no account's data. */
const TABLES_WITHOUT_ACCOUNT_DATA = [
  ...[
    'book_words',
    'clip_lines',
    'clip_sounds',
    'clips',
    'series',
    'word_books',
    'word_scenes',
    'words',
  ],
  ...['rate_limit_counters', 'upload_locks', 'worker_heartbeats'],
];
/** Deleted by recipient, since a code can precede its account. */
const TABLES_DELETED_EXPLICITLY = ['verification_codes'];

const server = await setUpTestServer();
const { database, config } = server.context;

async function listTableNames(condition = sql`true`) {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public' and ${condition}`,
  );
  return rows.map((row) => row.tablename).sort();
}

async function listTablesThatMention({ id, recipient }) {
  const tableNames = [];
  for (const tableName of await listTableNames()) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.identifier(tableName)} as entry where strpos(entry::text, ${id}) + strpos(entry::text, ${recipient}) > 0`,
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

async function listLearnerFiles() {
  const entries = await readdir(config.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !entry.parentPath.includes('/catalogue'))
    .map((entry) => entry.name);
}

it('ties every table that holds account data to the account', async () => {
  const doesNotCascadeFromUsers = sql`to_regclass(tablename) not in (
    with recursive cascading(oid) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join cascading on confrelid = cascading.oid where confdeltype = 'c'
    ) select oid from cascading)`;

  expect(await listTableNames(doesNotCascadeFromUsers)).toEqual(
    [...TABLES_WITHOUT_ACCOUNT_DATA, ...TABLES_DELETED_EXPLICITLY].sort(),
  );
});

describe('deleting an account that has been used', () => {
  let learner, tablesBefore, filesBefore;

  beforeAll(async () => {
    learner = await server.createLearner({ isMember: true });
    const moderator = await server.createLearner({ role: 'moderator' });
    const ids = await createPrivateResources(server, learner, moderator);
    const profile = { kind: 'profile', id: learner.id };
    const activity = {
      id: randomUUID(),
      studyLanguage: 'en',
      kind: 'words',
      localDate: TODAY,
      durationMs: 1000,
    };
    await setPublished(learner, ids.work);
    await learner.call(setWorkLikeEndpoint, { params: { id: ids.work }, body: { isLiked: true } });
    await learner.call(setClipLikeEndpoint, {
      params: { id: HARBOUR_CLIP_ID },
      body: { isLiked: true },
    });
    await learner.call(recordPlanEventsEndpoint, {
      body: { events: await createCardAnswers(learner, 3) },
    });
    await learner.call(recordActivityEndpoint, { body: { events: [activity] } });
    await learner.call(requestCodeEndpoint, { body: { recipient: learner.recipient } });
    await moderator.call(decideUploadEndpoint, {
      params: { id: ids.upload },
      body: { decision: 'approve' },
    });
    await moderator.call(createReportEndpoint, { body: { target: profile, reason: 'spam' } });
    await moderator.call(decideReportsEndpoint, { body: { target: profile, decision: 'dismiss' } });
    [tablesBefore, filesBefore] = [await listTablesThatMention(learner), await listLearnerFiles()];

    await learner.call(deleteAccountEndpoint);
    await server.runJobs();
  });

  it('leaves no row that mentions the account', async () => {
    expect(tablesBefore.length).toBeGreaterThan(20);
    expect(await listTablesThatMention(learner)).toEqual([]);
  });

  it('leaves none of its files', async () => {
    expect(filesBefore.length).toBeGreaterThan(7);
    expect(await listLearnerFiles()).toEqual([]);
  });

  it('revokes its session', async () => {
    await expect(learner.call(getProfileEndpoint)).rejects.toMatchObject({ statusCode: 401 });
  });
});
