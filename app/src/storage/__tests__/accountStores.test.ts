import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { loadAccountStores } from '../accountStores';

const STORAGE_KEY = 'accounts/mia/stores/counter';
const counterStore = {
  name: 'counter',
  schema: z.object({ count: z.int() }),
  initialState: { count: 0 },
};

async function loadStore(accountId = 'mia', definition = counterStore) {
  return (await loadAccountStores(accountId)).getStore(definition);
}

beforeEach(() => AsyncStorage.clear());

it('restores the state after a restart', async () => {
  (await loadStore()).setState({ count: 3 });

  expect((await loadStore()).getState()).toEqual({ count: 3 });
});

it('keeps accounts apart', async () => {
  (await loadStore('mia')).setState({ count: 3 });

  expect((await loadStore('ben')).getState()).toEqual({ count: 0 });
});

it('runs only the migrations after the stored version', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"version":2,"value":{"total":3}}');
  const migrations = [() => ({ total: -1 }), ({ total }) => ({ count: total })];

  expect((await loadStore('mia', { ...counterStore, migrations })).getState()).toEqual({
    count: 3,
  });
});

it.each([
  ['truncated', '{"version":1,"val'],
  ['of the wrong shape', '{"version":1,"value":{"count":"three"}}'],
  ['from a later release', '{"version":9,"value":{"count":3}}'],
])('starts from the initial state and keeps a copy of a value that is %s', async (_name, text) => {
  await AsyncStorage.setItem(STORAGE_KEY, text);

  expect((await loadStore()).getState()).toEqual({ count: 0 });
  expect(await AsyncStorage.getItem(`${STORAGE_KEY}.unreadable`)).toBe(text);
});
