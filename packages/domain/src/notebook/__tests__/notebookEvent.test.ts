import fc from 'fast-check';
import { expect, it } from 'vitest';

import { applyNotebookEvents, getNextEventTimeMs, type NotebookEvent } from '../notebookEvent';

function createAddition(occurredAtMs: number, text = 'harbour'): NotebookEvent {
  return {
    kind: 'add',
    text,
    occurredAtMs,
    addedAtMs: occurredAtMs,
    source: null,
    wordId: null,
    isMastered: false,
  };
}

function createRemoval(occurredAtMs: number): NotebookEvent {
  return { kind: 'remove', text: 'harbour', occurredAtMs };
}

function createMastery(occurredAtMs: number, isMastered = true): NotebookEvent {
  return { kind: 'setMastered', text: 'harbour', occurredAtMs, isMastered };
}

it('keeps one entry for two spellings of a text', () => {
  const entries = applyNotebookEvents([], [createAddition(1), createAddition(2, 'Harbour,')]);

  expect(entries).toMatchObject([{ text: 'harbour', addedAtMs: 1 }]);
});

it('keeps a word mastered when another device adds it again', () => {
  const [entry] = applyNotebookEvents([], [createAddition(1), createMastery(2), createAddition(3)]);

  expect(entry.isMastered).toBe(true);
});

it('does not revive a deleted word with an earlier addition that arrives late', () => {
  const [entry] = applyNotebookEvents([], [createAddition(1), createRemoval(3), createAddition(2)]);

  expect(entry.isDeleted).toBe(true);
});

it('keeps a word that was added after a removal that arrives late', () => {
  const [entry] = applyNotebookEvents([], [createAddition(1), createAddition(3), createRemoval(2)]);

  expect(entry.isDeleted).toBe(false);
});

it('lets a device whose clock is behind remove a word that it has seen', () => {
  const entries = applyNotebookEvents([], [createAddition(1000)]);

  const [entry] = applyNotebookEvents(entries, [createRemoval(getNextEventTimeMs(entries[0], 5))]);

  expect(entry.isDeleted).toBe(true);
});

it('reaches the same presence in any order of arrival', () => {
  const events = [
    createRemoval(2),
    createAddition(3),
    createMastery(4),
    createRemoval(5),
    createAddition(6),
  ];
  const orders = fc.shuffledSubarray([...events, ...events], { minLength: 2 * events.length });

  fc.assert(
    fc.property(
      orders,
      (order) => !applyNotebookEvents([], [createAddition(1), ...order])[0].isDeleted,
    ),
    { seed: 1 },
  );
});
