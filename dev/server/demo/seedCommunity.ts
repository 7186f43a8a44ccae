import { randomUUID } from 'node:crypto';

import { getLeaderboardWeek } from '@cuebird/domain/community/leaderboards';
import { LEARNING_LANGUAGES, type LearningLanguage } from '@cuebird/domain/languages';
import { selectRoleLines } from '@cuebird/domain/works/work';
import { findOrCreateUser, getLearner, type Learner } from '@cuebird/server/accounts/learners';
import { listClipLines } from '@cuebird/server/clips/clipQueries';
import { clips, type ClipRow } from '@cuebird/server/clips/tables';
import { createContest } from '@cuebird/server/contests/contestChanges';
import { getContest } from '@cuebird/server/contests/contestQueries';
import type { ServerContext } from '@cuebird/server/context';
import { blocks, friendships } from '@cuebird/server/friends/tables';
import { createJointDub } from '@cuebird/server/joint-dubs/jointDubChanges';
import { getJointDub } from '@cuebird/server/joint-dubs/jointDubQueries';
import { setWorkLike } from '@cuebird/server/publications/likes';
import { publishWork } from '@cuebird/server/publications/publishing';
import { publications } from '@cuebird/server/publications/tables';
import { submitTake } from '@cuebird/server/works/takeChanges';
import { createWork, finishWork } from '@cuebird/server/works/workChanges';
import { getOwnWorkRow } from '@cuebird/server/works/workRows';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { retry } from 'es-toolkit';

import { createLineAudio } from '../testing/lineAudio';
import { DEMO_LEARNERS, type DemoLearner } from './demoLearners';
import { seedAccount, TEST_LOGINS } from './testLogins';

const SAMPLE_RATE_HZ = 16_000;
const MIX_POLLING = { delay: 250, retries: 400 };

/** For each language, the index in DEMO_LEARNERS of the author of each published work. */
const WORK_AUTHORS: Record<LearningLanguage, number[]> = {
  'en-US': [0, 1, 2, 3, 4, 5, 0],
  'en-GB': [1, 2, 4],
  ja: [0, 3, 5],
  zh: [2, 1, 4],
};

type Performer = Learner & DemoLearner;

async function createPerformer(
  context: ServerContext,
  demoLearner: DemoLearner,
): Promise<Performer> {
  const { displayName, avatarId } = demoLearner;
  const recipient = `${avatarId}@cuebird.example`;
  await seedAccount(context, { recipient, displayName, avatarId });
  return {
    ...(await getLearner(context, await findOrCreateUser(context, recipient))),
    ...demoLearner,
  };
}

/** Lists the free spoken clips of the starter catalogue, the shortest first. */
function listDemoClips({ database }: ServerContext, lang: LearningLanguage): Promise<ClipRow[]> {
  const isFreeCatalogueClip = and(
    isNull(clips.ownerId),
    eq(clips.status, 'approved'),
    eq(clips.membersOnly, false),
    ne(clips.kind, 'song'),
  );
  return database
    .select()
    .from(clips)
    .where(and(eq(clips.lang, lang), isFreeCatalogueClip))
    .orderBy(clips.lineCount, clips.id);
}

async function recordWork(
  context: ServerContext,
  performer: Performer,
  workId: string,
): Promise<void> {
  const { pitchFactor, tempo, cutoffHz } = performer.voice;
  const filters = [
    `aresample=${SAMPLE_RATE_HZ}`,
    `asetrate=${SAMPLE_RATE_HZ * pitchFactor}`,
    `aresample=${SAMPLE_RATE_HZ}`,
    `lowpass=${cutoffHz}`,
  ];
  const { clipId, speaker } = await getOwnWorkRow(context.database, performer, workId);
  for (const { index } of selectRoleLines(await listClipLines(context.database, clipId), speaker)) {
    const audio = await createLineAudio(clipId, index, { format: 'wav', tempo, filters });
    await submitTake(context, performer, { id: randomUUID(), workId, lineIndex: index }, audio);
  }
  await finishWork(context, performer, workId);
}

async function recordLanguageWorks(
  context: ServerContext,
  performers: Performer[],
  lang: LearningLanguage,
): Promise<{ author: Performer; workId: string }[]> {
  const demoClips = await listDemoClips(context, lang);
  const recordedWorks = WORK_AUTHORS[lang].map((authorIndex) => ({
    author: performers[authorIndex],
    workId: randomUUID(),
  }));
  for (const [index, { author, workId }] of recordedWorks.entries()) {
    await createWork(context, context.database, author, {
      id: workId,
      clipId: demoClips[index % demoClips.length].id,
      speaker: null,
    });
    await recordWork(context, author, workId);
  }
  return recordedWorks;
}

async function postChallenge(
  context: ServerContext,
  challenger: Performer,
  clipId: string,
  opponentId: string | null,
): Promise<void> {
  const id = randomUUID();
  await createContest(context, challenger, { id, clipId, opponentId });
  await recordWork(context, challenger, String((await getContest(context, challenger, id)).workId));
}

/** Gives guestId friends, a friend request, a joint-dub invitation and a challenge. */
async function seedInvitations(
  context: ServerContext,
  [aya, leo, lin, sam]: Performer[],
  guestId: string,
): Promise<void> {
  await context.database.delete(blocks).where(eq(blocks.blockerId, guestId));
  const friendshipRows = [aya, leo, sam].map(({ id }) => ({
    requesterId: id,
    addresseeId: guestId,
    isAccepted: id !== sam.id,
  }));
  await context.database.insert(friendships).values(friendshipRows).onConflictDoNothing();

  const demoClips = await listDemoClips(context, 'en-US');
  await postChallenge(context, leo, demoClips[0].id, guestId);
  await postChallenge(context, lin, demoClips[1].id, null);

  const [dialogue] = demoClips.filter((clip) => clip.kind !== 'feed' && clip.speakers.length === 2);
  const [hostSpeaker, guestSpeaker] = dialogue.speakers.map(({ name }) => name);
  const id = randomUUID();
  await createJointDub(context, aya, {
    id,
    clipId: dialogue.id,
    guestId,
    hostSpeaker,
    guestSpeaker,
  });
  await recordWork(context, aya, String((await getJointDub(context, aya, id)).workId));
}

/** Fills Community, unless this week has published works. A worker must be running. */
export async function seedCommunity(context: ServerContext): Promise<void> {
  const { weekStart } = getLeaderboardWeek(
    context.clock.getNow(),
    context.config.LEADERBOARD_TIME_ZONE,
  );
  if ((await context.database.$count(publications, eq(publications.weekStart, weekStart))) > 0)
    return;

  const performers = await Promise.all(
    DEMO_LEARNERS.map((demoLearner) => createPerformer(context, demoLearner)),
  );
  const [worksByLanguage] = await Promise.all([
    Promise.all(LEARNING_LANGUAGES.map((lang) => recordLanguageWorks(context, performers, lang))),
    seedInvitations(
      context,
      performers,
      await findOrCreateUser(context, TEST_LOGINS.learner.recipient),
    ),
  ]);

  for (const [index, { author, workId }] of worksByLanguage.flat().entries()) {
    // Publishing is refused until the worker has mixed the work.
    await retry(() => publishWork(context, author, workId), MIX_POLLING);
    for (const fan of performers.slice(index % performers.length))
      await setWorkLike(context, fan, workId, true);
  }
}
