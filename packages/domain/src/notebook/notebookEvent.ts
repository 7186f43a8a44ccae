import { z } from 'zod';

import { normalizeWordText } from '../dictionary/wordText';
import { entryStateSchema, entryTextSchema, type EntryState } from './notebookEntry';

const eventFields = { text: entryTextSchema, occurredAtMs: z.int().min(0) };

export const notebookEventSchema = z.discriminatedUnion('kind', [
  // Undoing a removal adds the entry again, with its earlier addedAtMs and isMastered.
  entryStateSchema
    .pick({ source: true, wordId: true, addedAtMs: true, isMastered: true })
    .extend({ ...eventFields, kind: z.literal('add') }),
  z.object({ ...eventFields, kind: z.literal('remove') }),
  z.object({ ...eventFields, kind: z.literal('setMastered'), isMastered: z.boolean() }),
]);
export type NotebookEvent = z.infer<typeof notebookEventSchema>;

type WithoutTime<Event> = Event extends unknown ? Omit<Event, 'occurredAtMs'> : never;
export type NotebookChange = WithoutTime<NotebookEvent>;

/** The latest event wins, for presence and for mastery separately. Repeating one changes nothing. */
function applyEvent(entry: EntryState | undefined, event: NotebookEvent): EntryState | undefined {
  const { occurredAtMs } = event;
  if (event.kind === 'setMastered') {
    if (!entry || occurredAtMs < entry.masteryChangedAtMs) return entry;
    return { ...entry, isMastered: event.isMastered, masteryChangedAtMs: occurredAtMs };
  }
  if (entry && occurredAtMs < entry.presenceChangedAtMs) return entry;
  if (event.kind === 'remove') {
    return entry && { ...entry, isDeleted: true, presenceChangedAtMs: occurredAtMs };
  }
  if (entry && !entry.isDeleted) return { ...entry, presenceChangedAtMs: occurredAtMs };
  return {
    text: event.text,
    source: event.source,
    wordId: event.wordId,
    isMastered: event.isMastered,
    isDeleted: false,
    addedAtMs: event.addedAtMs,
    presenceChangedAtMs: occurredAtMs,
    masteryChangedAtMs: occurredAtMs,
  };
}

/** Returns entries after events, the deleted ones included. */
export function applyNotebookEvents(entries: EntryState[], events: NotebookEvent[]): EntryState[] {
  const entriesByKey = new Map(entries.map((entry) => [normalizeWordText(entry.text), entry]));
  for (const event of events) {
    const key = normalizeWordText(event.text);
    const entry = applyEvent(entriesByKey.get(key), event);
    if (entry) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

/** Returns a time after every known change of entry, even when the device's clock is behind. */
export function getNextEventTimeMs(entry: EntryState | undefined, nowMs: number): number {
  if (!entry) return nowMs;
  return Math.max(nowMs, entry.presenceChangedAtMs + 1, entry.masteryChangedAtMs + 1);
}
