import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, renderApp, setAppState } from '@/__tests__/support/renderApp';
import { createRefusal, createTestServices } from '@/__tests__/support/testAccount';

const ITEM = {
  skill: 'grammar',
  passage: null,
  audioUrl: null,
  question: 'My sister ___ a doctor.',
  options: ['are', 'is', 'am', 'be'],
};

let requests;

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await flushUpdates();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  const server = createTestServices(({ route, body }) =>
    route === 'POST /level-tests'
      ? { id: body.id, items: [ITEM, ITEM] }
      : createRefusal(404, 'notFound'),
  );
  requests = server.requests;
  await renderApp(server.services, 'level-test');
  await pressControl('Start the test');
});

afterEach(flushUpdates);

it('pauses the countdown in the background', async () => {
  await advanceTime(3000);

  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');
  await advanceTime(1000);

  expect(screen.getByLabelText('4:56 left')).toBeOnTheScreen();
});

it('submits the selected option when the time runs out', async () => {
  await pressControl('is');

  await advanceTime(300_000);
  await flushUpdates();

  const submission = requests.find(({ route }) => route.endsWith('/finish'));
  expect(submission.body.answers).toEqual([{ optionIndex: 1, elapsedMs: 300_000 }]);
});
