import { randomUUID } from 'node:crypto';

import { createAudioWithScore } from '@cuebird/dev/server/stand-ins/fileSizeScorer';
import { makeFriends } from '@cuebird/dev/server/testing/community';
import { completeWork, HARBOUR_CLIP_ID, startWork } from '@cuebird/dev/server/testing/dubbing';
import { sendUpload } from '@cuebird/dev/server/testing/uploadClient';
import { createContestEndpoint } from '@cuebird/domain/community/contests';
import { createJointDubEndpoint } from '@cuebird/domain/community/jointDubs';
import { finishLevelTestEndpoint, startLevelTestEndpoint } from '@cuebird/domain/lessons/endpoints';
import { getDeckEndpoint, saveWordPlanEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { createWordTestEndpoint } from '@cuebird/domain/word-tests/endpoints';

import { createVideo } from '../uploads/__tests__/mediaFixtures';

export const TODAY = new Date().toISOString().slice(0, 10);

/** Starts a word plan and returns unsent answers to its first cards. */
export async function createCardAnswers(learner, answerCount) {
  await learner.call(saveWordPlanEndpoint, {
    body: { bookId: 'everyday-english', dailyCount: 20, localDate: TODAY },
  });
  const { deck } = await learner.call(getDeckEndpoint, { query: { localDate: TODAY } });
  const occurredAt = new Date().toISOString();
  return deck.cards.slice(0, answerCount).map(({ word }) => ({
    id: randomUUID(),
    kind: 'known',
    wordId: word.id,
    localDate: TODAY,
    occurredAt,
  }));
}

/** Gives owner one private resource of each kind, and returns their ids by kind. */
export async function createPrivateResources(server, owner, friend) {
  const createResource = async (endpoint, body) =>
    (await owner.call(endpoint, { body: { id: randomUUID(), ...body } })).id;
  await makeFriends(owner, friend);
  const work = await completeWork(owner, (await startWork(owner)).id, () =>
    createAudioWithScore(70),
  );
  const settings = {
    range: { kind: 'book', bookId: 'everyday-english' },
    questionCount: 10,
    types: ['meaning'],
    secondsPerQuestion: 10,
  };
  const ids = {
    work: work.id,
    take: work.takes[0].id,
    upload: (await sendUpload(owner, [await createVideo()])).id,
    contest: await createResource(createContestEndpoint, {
      clipId: HARBOUR_CLIP_ID,
      opponentId: friend.id,
    }),
    jointDub: await createResource(createJointDubEndpoint, {
      clipId: HARBOUR_CLIP_ID,
      guestId: friend.id,
      hostSpeaker: 'Mia',
      guestSpeaker: 'Ben',
    }),
    levelTest: await createResource(startLevelTestEndpoint, {}),
    wordTest: await createResource(createWordTestEndpoint, { settings }),
  };
  await owner.call(finishLevelTestEndpoint, {
    params: { id: ids.levelTest },
    body: { answers: [], localDate: TODAY },
  });
  await server.runJobs();
  return ids;
}
