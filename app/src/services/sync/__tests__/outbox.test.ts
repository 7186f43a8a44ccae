import { ApiRefusal } from '@cuebird/domain/api/responses';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { Outbox } from '../outbox';
import { readEvents } from '../outboxStorage';

const ACCOUNT_ID = 'account-1';

const send = jest.fn();
const noteEvent = {
  kind: 'note',
  label: { en: 'Note', zh: '笔记' },
  schema: z.object({ key: z.string(), text: z.string() }),
  getOrderKey: (payload) => payload.key,
  send: (_account, events) => send(events.map((event) => event.payload.text)),
};

async function openOutbox(eventType = noteEvent, notes = []) {
  const outbox = new Outbox(ACCOUNT_ID, [eventType], await readEvents(ACCOUNT_ID, [eventType]));
  for (const [key, text] of notes) outbox.addEvent(eventType, { key, text });
  return outbox;
}

async function deliverEvents(outbox) {
  outbox.startDelivery({});
  await jest.advanceTimersByTimeAsync(0);
}

function failToSend(failingText, error = new Error('offline')) {
  send.mockImplementation(async (texts) => {
    if (texts.includes(failingText)) throw error;
  });
}

function listRemainingTexts(outbox) {
  return outbox.store.getState().events.map((event) => event.payload.text);
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  send.mockReset();
  await AsyncStorage.clear();
});

it('delivers events that were stored before a restart, in order', async () => {
  await openOutbox(noteEvent, [
    ['a/', 'first'],
    ['a/', 'second'],
  ]);

  await deliverEvents(await openOutbox());

  expect(send.mock.calls).toEqual([[['first']], [['second']]]);
});

it('does not deliver an event again after a restart', async () => {
  await deliverEvents(await openOutbox(noteEvent, [['a/', 'first']]));

  expect(listRemainingTexts(await openOutbox())).toEqual([]);
});

it('blocks only the events that depend on a failing one', async () => {
  failToSend('take 1');
  const outbox = await openOutbox(noteEvent, [
    ['work/1/', 'take 1'],
    ['work/2/', 'take 2'],
    ['work/', 'finish'],
    ['cards/', 'answer'],
  ]);

  await deliverEvents(outbox);

  expect(listRemainingTexts(outbox)).toEqual(['take 1', 'finish']);
});

it('retries a failed event after a delay', async () => {
  send.mockRejectedValueOnce(new Error('offline'));
  const outbox = await openOutbox(noteEvent, [['a/', 'first']]);
  await deliverEvents(outbox);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(listRemainingTexts(outbox)).toEqual([]);
});

it('keeps a refused event without retrying it', async () => {
  failToSend('first', new ApiRefusal(404, 'notFound', 'No work'));
  const outbox = await openOutbox(noteEvent, [['a/', 'first']]);
  await deliverEvents(outbox);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(outbox.store.getState().events).toMatchObject([{ refusalCode: 'notFound' }]);
  expect(send).toHaveBeenCalledTimes(1);
});

it('keeps an event waiting when the session has expired', async () => {
  failToSend('first', new ApiRefusal(401, 'unauthenticated', 'Expired'));
  const outbox = await openOutbox(noteEvent, [['a/', 'first']]);

  await deliverEvents(outbox);

  expect(outbox.store.getState().events).toMatchObject([{ refusalCode: null }]);
});

it('delivers the rest of a batch that holds a refused event', async () => {
  failToSend('bad', new ApiRefusal(400, 'invalidRequest', 'Bad'));
  const outbox = await openOutbox({ ...noteEvent, maxBatchSize: 10 }, [
    ['a/', 'first'],
    ['a/', 'bad'],
    ['a/', 'last'],
  ]);

  await deliverEvents(outbox);

  expect(listRemainingTexts(outbox)).toEqual(['bad']);
});

it('loses no other event when one stored event is corrupt', async () => {
  await openOutbox(noteEvent, [
    ['a/', 'first'],
    ['a/', 'second'],
  ]);

  await AsyncStorage.setItem((await AsyncStorage.getAllKeys())[0], '{"version":1,"val');

  expect(listRemainingTexts(await openOutbox())).toEqual(['second']);
});

it('migrates a payload that an earlier release stored', async () => {
  await openOutbox(noteEvent, [['a/', 'first']]);

  const migrations = [(payload) => ({ ...payload, text: payload.text.toUpperCase() })];

  expect(listRemainingTexts(await openOutbox({ ...noteEvent, migrations }))).toEqual(['FIRST']);
});
