import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTestApiClient } from '@cuebird/dev/server/testing/apiClient';
import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, it } from 'vitest';

import { findOrCreateUser } from '../../accounts/learners';
import { createSession } from '../../accounts/sessions';
import { importContent } from '../../catalogue/importContent';
import { runInTemporaryDirectory } from '../../media/localFiles';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../migrate';

const STORED_DATE = '2027-01-09';
const WORK_ID = '2c5a1157-a720-4cc2-a98e-ce4326cc5f44';
const WORD_TEST_ID = '981e4236-b172-403f-b65e-a5ec7cf82c7a';
const LEVEL_TEST_ID = '1fd4ce01-c919-4edb-b7c8-8e4591eb8b94';

/** Replaces the database's contents by a release's first migrationCount migrations and its rows. */
async function restoreRelease(database, { version, migrationCount }) {
  await database.$client.query('drop schema public, drizzle cascade; create schema public');
  await runInTemporaryDirectory(async (directory) => {
    await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
    const journalPath = path.join(directory, 'meta/_journal.json');
    const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
    await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
    await migrate(database, { migrationsFolder: directory });
  });
  const rowsPath = path.join(import.meta.dirname, `release-${version}.sql`);
  await database.$client.query(await readFile(rowsPath, 'utf8'));
}

const server = await setUpTestServer({
  async prepareData(context) {
    await restoreRelease(context.database, { version: '1.0.0', migrationCount: 1 });
    await migrateDatabase(context);
    await runInTemporaryDirectory((emptyCatalogueDirectory) =>
      importContent(context, emptyCatalogueDirectory),
    );
  },
});
server.clock.setTime(`${STORED_DATE}T20:00:00Z`);
const userId = await findOrCreateUser(server.context, 'rosa@example.com');
const learner = createTestApiClient(server.url, await createSession(server.context, userId));

it.each([
  ['the profile', '/me', { displayName: 'Rosa', cefrLevel: 'A1', isMember: true }],
  ['a take', `/works/${WORK_ID}`, { takes: [{ status: 'scored', score: 70 }] }],
  ['a report', `/works/${WORK_ID}/report`, { work: { overall: 70 }, lines: [{ score: 70 }] }],
  ['a like', '/me/liked-clips', { items: [{ id: 'cafe' }] }],
  ["a clip's search text", '/clips?search=café', { items: [{ id: 'cafe' }] }],
  ['a contest', '/contests', { items: [{ state: 'invited' }] }],
  ['an upload', '/uploads', { items: [{ title: 'The late ferry' }] }],
  [
    'the word plan',
    `/plans/words/deck?localDate=${STORED_DATE}`,
    { deck: { plan: { dailyCount: 20 }, book: { masteredCount: 3 } } },
  ],
  [
    'an imported word book',
    '/wordbooks/sailing/words?search=rud',
    { items: [{ id: 'en:rudder' }] },
  ],
  ['the notebook', '/notebook', { items: [{ text: 'ferry' }] }],
  ['the word test history', '/word-tests', { items: [{ id: WORD_TEST_ID, score: 80 }] }],
  [
    'a word test',
    `/word-tests/${WORD_TEST_ID}`,
    { answers: expect.arrayContaining([{ value: 'defeate', durationMs: 3200 }]) },
  ],
  ['a level test', `/level-tests/${LEVEL_TEST_ID}`, { level: 'A1' }],
  [
    'the study plan',
    `/plans/study?localDate=${STORED_DATE}`,
    { today: { plan: { dailyMinutes: 25 } } },
  ],
])('opens %s of release 1.0.0', async (_name, urlPath, expected) => {
  expect(await (await learner.fetch(urlPath)).json()).toMatchObject(expected);
});
