import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { GRADES } from '../memoryModel';
import { getProgressState, previewIntervalDays, replayWordEvents } from '../wordProgress';
import { createEvent } from './deckFactories';

const RECALL_DATES = ['2027-01-09', '2027-01-11', '2027-01-22'];
const createRecalls = () => RECALL_DATES.map((date) => createEvent('gotIt', date));

describe('replayWordEvents', () => {
  it('counts a word as learned on the day of its first grade', () => {
    expect(replayWordEvents(createRecalls()).learnedDate).toBe('2027-01-09');
  });

  it('keeps a forgotten word due on the same day', () => {
    expect(replayWordEvents([createEvent('forgot', '2027-01-09')]).dueDate).toBe('2027-01-09');
  });

  it('makes a word due tomorrow when it is forgotten and then recalled', () => {
    const events = [createEvent('forgot', '2027-01-09'), createEvent('gotIt', '2027-01-09')];

    expect(replayWordEvents(events)).toMatchObject({ dueDate: '2027-01-10', reviewedDate: null });
  });

  it('ignores a second recall on the same day', () => {
    const events = [createEvent('gotIt', '2027-01-09'), createEvent('gotIt', '2027-01-09')];

    expect(replayWordEvents(events)).toEqual(replayWordEvents(events.slice(0, 1)));
  });

  it('restores the earlier progress when an answer is undone', () => {
    const recalls = createRecalls();
    const mistake = createEvent('forgot', '2027-03-09');
    const undo = createEvent('undo', '2027-03-09', { undoneEventId: mistake.id });

    expect(replayWordEvents([...recalls, mistake, undo])).toEqual(replayWordEvents(recalls));
  });

  it('gives the same progress in every delivery order', () => {
    const mistake = createEvent('known', '2027-01-08');
    const events = [
      mistake,
      createEvent('undo', '2027-01-08', { undoneEventId: mistake.id }),
      ...createRecalls(),
      createEvent('missedInTest', '2027-01-25'),
      createEvent('unsure', '2027-01-26'),
    ];
    const orders = fc.shuffledSubarray(events, { minLength: events.length });

    const property = fc.property(orders, (shuffledEvents) => {
      expect(replayWordEvents(shuffledEvents)).toEqual(replayWordEvents(events));
    });
    fc.assert(property, { seed: 1 });
  });

  it('accepts an answer dated before the previous one after travel to the west', () => {
    const events = [createEvent('gotIt', '2027-01-10'), createEvent('forgot', '2027-01-09')];

    expect(replayWordEvents(events).dueDate).toBe('2027-01-09');
  });

  it('retires a known word without counting it as learned', () => {
    const progress = replayWordEvents([createEvent('known', '2027-01-09')]);

    expect(progress).toMatchObject({ dueDate: null, learnedDate: null });
  });

  it('makes a word new again on reset', () => {
    expect(replayWordEvents([...createRecalls(), createEvent('reset', '2027-02-01')])).toBeNull();
  });

  it('keeps the progress of a word that the quick check skips after it was learned', () => {
    const recalls = createRecalls();

    const progress = replayWordEvents([...recalls, createEvent('skipped', '2027-02-01')]);

    expect(progress).toEqual(replayWordEvents(recalls));
  });

  it.each([
    ['mastered', createRecalls],
    ['known', () => [createEvent('known', '2027-01-09')]],
  ])('makes a %s word due the day after a test missed it', (_name, createHistory) => {
    const events = [...createHistory(), createEvent('missedInTest', '2027-01-25')];

    expect(replayWordEvents(events).dueDate).toBe('2027-01-26');
  });

  it('leaves a word new when a test missed it before it was learned', () => {
    expect(replayWordEvents([createEvent('missedInTest', '2027-01-09')])).toBeNull();
  });
});

describe('getProgressState', () => {
  it('turns from learning to mastered as recalls are spaced out', () => {
    const recalls = createRecalls();

    const states = [1, 2, 3].map((count) =>
      getProgressState(replayWordEvents(recalls.slice(0, count))),
    );

    expect(states).toEqual(['learning', 'learning', 'mastered']);
  });

  it('turns back to learning when a mastered word is forgotten', () => {
    const events = [...createRecalls(), createEvent('forgot', '2027-03-09')];

    expect(getProgressState(replayWordEvents(events))).toBe('learning');
  });
});

describe('previewIntervalDays', () => {
  it('gives a longer interval for each better grade', () => {
    const intervals = GRADES.map((grade) => previewIntervalDays(null, grade, '2027-01-09'));

    expect(intervals).toEqual([0, 1, 3]);
  });
});
