import { createRefusal, TEST_PROFILE } from '@/__tests__/support/testAccount';

function createLine(index, text) {
  const startMs = 1000 + index * 3000;
  const times = { startMs, endMs: startMs + 1000 };
  const words = [
    { text, baseForm: text, reading: null, startOffset: 0, endOffset: text.length, ...times },
  ];
  return { index, text, speaker: 'Mia', translations: {}, words, waveform: [0.5, 1], ...times };
}

export const CLIP = {
  id: 'harbour',
  title: 'Down to the Harbour',
  titleTranslations: {},
  lang: 'en-GB',
  kind: 'dub',
  level: 'B1',
  tags: [],
  durationSec: 6,
  lineCount: 2,
  aspectRatio: 16 / 9,
  coverUrl: null,
  membersOnly: false,
  isLocked: false,
  series: null,
  bestScore: null,
  ownerId: null,
  status: 'approved',
  mediaUrl: '/media/harbour.mp4',
  backgroundUrl: null,
  speakers: [{ name: 'Mia', avatarId: 'mia' }],
  lines: [createLine(0, 'Hello'), createLine(1, 'Harbour')],
  tempo: null,
};

function createWork(id) {
  return {
    id,
    userId: TEST_PROFILE.id,
    clipId: CLIP.id,
    clip: CLIP,
    status: 'draft',
    roleLineCount: 2,
    recordedLineCount: 0,
    likes: 0,
    boosted: false,
    hasCopiedTake: false,
    createdAt: TEST_PROFILE.createdAt,
    takes: [],
    ...{ speaker: null, partnerId: null, mixUrl: null, finishedAt: null },
    ...{ overall: null, accuracy: null, fluency: null, completeness: null, intonation: null },
  };
}

function createTake(form) {
  return {
    id: form.getAll('id')[0],
    workId: form.getAll('workId')[0],
    lineIndex: Number(form.getAll('lineIndex')[0]),
    audioUrl: '/media/take.m4a',
    createdAt: TEST_PROFILE.createdAt,
    ...{
      status: 'scored',
      score: 88,
      phonemeScores: [],
      wordScores: [],
      waveform: [1],
      speechRange: null,
    },
  };
}

/** Answers the calls of one dub, scoring every take 88. */
export function createStudioServer() {
  const server = { isReachable: true, clip: CLIP, work: undefined, receivedAudio: [], respond };

  function respond({ route, body }) {
    if (!server.isReachable) throw new Error('Network request failed');
    switch (route.replace(server.work?.id, ':id')) {
      case `GET /clips/${CLIP.id}`:
        return server.clip;
      case 'GET /works':
        return { items: server.work ? [server.work] : [], nextCursor: null };
      case 'POST /works':
        return (server.work = createWork(body.id));
      case 'GET /works/:id':
        return server.work;
      case 'POST /takes':
        server.receivedAudio.push(body.getAll('audio')[0].textSync());
        server.work.takes.push(createTake(body));
        return server.work.takes.at(-1);
      case 'POST /works/:id/finish':
        return Object.assign(server.work, { status: 'done', overall: 88 });
      case 'GET /works/:id/report':
        return {
          work: server.work,
          previousOverall: null,
          originalMediaUrl: null,
          weakPoints: [],
          withheldWeakPointCount: 0,
          isDetailLocked: true,
          lines: [],
        };
      default:
        return createRefusal(404, 'notFound');
    }
  }

  return server;
}
