import { randomUUID } from 'node:crypto';

import { setUpTestServer } from '@cuebird/dev/server/testing/setUpTestServer';
import { updateProfileEndpoint } from '@cuebird/domain/accounts/endpoints';
import { recordActivityEndpoint } from '@cuebird/domain/activity/endpoints';
import {
  getStudyStatusEndpoint,
  getWeeklyReportEndpoint,
  listStudyDaysEndpoint,
  saveStudyPlanEndpoint,
  stopStudyPlanEndpoint,
} from '@cuebird/domain/study-plan/endpoints';
import { recordPlanEventsEndpoint } from '@cuebird/domain/word-plan/endpoints';
import { beforeEach, describe, expect, it } from 'vitest';

import { saveLevel } from '../../accounts/learners';
import { dailySoundScores } from '../../scoring/tables';
import { works } from '../../works/tables';

const server = await setUpTestServer();
const PLAN = { modules: ['words', 'grammar'], dailyMinutes: 20 };

let learner;
beforeEach(async () => {
  learner = await server.createLearner();
});

const savePlan = (localDate, changes) =>
  learner.call(saveStudyPlanEndpoint, { body: { ...PLAN, ...changes, localDate } });
const getStatus = (localDate) => learner.call(getStudyStatusEndpoint, { query: { localDate } });
const switchLanguage = (learnLang) => learner.call(updateProfileEndpoint, { body: { learnLang } });

function recordMinutes(localDate, minutes, kind = 'words') {
  const durationMs = minutes * 60_000;
  const event = { id: randomUUID(), studyLanguage: 'en', kind, localDate, durationMs };
  return learner.call(recordActivityEndpoint, { body: { events: [event] } });
}

describe('study plan', () => {
  it('is absent for a new account', async () => {
    expect(await getStatus('2027-01-09')).toMatchObject({ today: { plan: null }, streak: 0 });
  });

  it("adds up the day's activity by kind", async () => {
    await recordMinutes('2027-01-08', 9);
    await recordMinutes('2027-01-09', 3);
    await recordMinutes('2027-01-09', 4);
    await recordMinutes('2027-01-09', 1, 'listening');

    const { today } = await getStatus('2027-01-09');

    expect(today.durations).toEqual({ words: 420_000, listening: 60_000 });
  });

  it.each([{ dailyMinutes: 19 }, { dailyMinutes: 31 }, { modules: [] }, { modules: ['cooking'] }])(
    'refuses %j',
    async (changes) => {
      await expect(savePlan('2027-01-09', changes)).rejects.toMatchObject({ statusCode: 400 });
    },
  );

  it('keeps the plan of earlier days when it is changed and stopped', async () => {
    await savePlan('2027-01-07');
    await savePlan('2027-01-08', { dailyMinutes: 30 });
    await learner.call(stopStudyPlanEndpoint, { query: { localDate: '2027-01-09' } });

    const query = { startDate: '2027-01-07', dayCount: 3 };
    const { days } = await learner.call(listStudyDaysEndpoint, { query });

    expect(days.map((day) => day.plan?.dailyMinutes)).toEqual([20, 30, undefined]);
  });

  it('applies the latest change after travel turns the date back', async () => {
    await savePlan('2027-01-09');
    await savePlan('2027-01-08', { dailyMinutes: 30 });

    expect((await getStatus('2027-01-10')).today.plan.dailyMinutes).toBe(30);
  });

  it.each([
    ['en-GB', PLAN],
    ['ja', null],
  ])('is, after a switch from en-US to %s, %j', async (learnLang, expected) => {
    await savePlan('2027-01-09');

    await switchLanguage(learnLang);

    expect((await getStatus('2027-01-09')).today.plan).toEqual(expected);
  });
});

describe('streak', () => {
  it('is repaired by a late sync', async () => {
    await savePlan('2027-01-07');
    await recordMinutes('2027-01-07', 20);
    await recordMinutes('2027-01-09', 20);
    expect((await getStatus('2027-01-09')).streak).toBe(1);

    await recordMinutes('2027-01-08', 20);

    expect((await getStatus('2027-01-09')).streak).toBe(3);
  });

  it("follows the word plan's days without a study plan", async () => {
    const events = ['2027-01-08', '2027-01-09'].map((localDate) => ({
      kind: 'dayCompleted',
      studyLanguage: 'en',
      localDate,
    }));

    await learner.call(recordPlanEventsEndpoint, { body: { events } });

    expect((await getStatus('2027-01-09')).streak).toBe(2);
  });

  it('survives a switch of language', async () => {
    await savePlan('2027-01-09');
    await recordMinutes('2027-01-09', 20);

    await switchLanguage('ja');

    expect((await getStatus('2027-01-09')).streak).toBe(1);
  });
});

describe('weekly report', () => {
  const { database } = server.context;
  const getReport = (localDate = '2027-01-09') =>
    learner.call(getWeeklyReportEndpoint, { query: { localDate } });
  const getLastTwoWeeks = async (field) =>
    (await getReport()).weeks.slice(-2).map((week) => week[field]);

  function saveWork(finishedLocalDate, overall, fields) {
    const work = {
      id: randomUUID(),
      userId: learner.id,
      clipId: 'en-us-my-homework',
      lang: 'en-US',
    };
    const outcome = {
      status: 'done',
      startedAsMember: false,
      createdAt: new Date(),
      finishedLocalDate,
      overall,
    };
    return database.insert(works).values({ ...work, ...outcome, ...fields });
  }

  it('is empty in the first week', async () => {
    const report = await getReport();

    expect(report).toMatchObject({ hasEarlierWeek: false, levelHistory: [], weakSounds: [] });
    expect(report.weeks.at(-1)).toEqual({
      weekStart: '2027-01-04',
      minutes: 0,
      averageScore: null,
      learnedWordCount: 0,
    });
  });

  it('divides minutes into weeks from Monday to Sunday', async () => {
    await recordMinutes('2027-01-03', 5);
    await recordMinutes('2027-01-04', 10);
    await recordMinutes('2027-01-10', 20);
    await recordMinutes('2027-01-11', 40);

    expect(await getLastTwoWeeks('minutes')).toEqual([5, 30]);
  });

  it('averages the scored works of both English accents and no others', async () => {
    await saveWork('2027-01-05', 70);
    await saveWork('2027-01-05', 80, { status: 'published' });
    await saveWork('2027-01-06', 96, { lang: 'en-GB' });
    await saveWork('2027-01-06', 10, { lang: 'ja' });
    await saveWork('2027-01-06', null, { status: 'scoring' });

    expect(await getLastTwoWeeks('averageScore')).toEqual([null, 82]);
  });

  it('counts a word in the week that it was learned, and a known word never', async () => {
    const events = [
      ['en:house', 'gotIt', '2027-01-02'],
      ['en:house', 'gotIt', '2027-01-05'],
      ['en:water', 'known', '2027-01-05'],
    ].map(([wordId, kind, localDate]) => ({
      id: randomUUID(),
      wordId,
      kind,
      localDate,
      occurredAt: `${localDate}T08:00:00Z`,
    }));

    await learner.call(recordPlanEventsEndpoint, { body: { events } });

    expect(await getLastTwoWeeks('learnedWordCount')).toEqual([1, 0]);
  });

  it('leaves out a level that was reached after the week', async () => {
    const owner = { userId: learner.id, studyLanguage: 'en' };
    await saveLevel(database, { ...owner, level: 'A2', localDate: '2026-06-01' });
    await saveLevel(database, { ...owner, level: 'B1', localDate: '2027-01-11' });

    expect((await getReport()).levelHistory).toEqual([{ level: 'A2', date: '2026-06-01' }]);
  });

  it('compares each sound with the week before', async () => {
    const sound = { userId: learner.id, studyLanguage: 'en', soundId: 'TH', occurrenceCount: 10 };
    await database.insert(dailySoundScores).values([
      { ...sound, localDate: '2027-01-03', scoreSum: 500 },
      { ...sound, localDate: '2027-01-04', scoreSum: 850 },
    ]);

    expect((await getReport()).improvedSounds).toEqual([
      { soundId: 'TH', score: 85, previousScore: 50 },
    ]);
  });
});
