import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { openTestAccount } from '@/__tests__/support/testAccount';
import { uploadTransfersStore } from '@/storage/uploadTransfers';

import { createTransferQueue } from '../transferQueue';

// Metro resolves the package's browser build; Jest would resolve the Node.js one.
jest.mock('tus-js-client', () => jest.requireActual('tus-js-client/lib.es5/browser'));

const UPLOAD = { id: 'upload-1', contentUrl: '/uploads/upload-1/content' };
const CONTENT = 'first page,second page';
let server;
let account;

/** Answers as the tus resource whose bytes are server.content. */
class TusRequest {
  open = (method) => (this.method = method);
  setRequestHeader = jest.fn();
  abort = jest.fn();

  getResponseHeader(name) {
    return String(name === 'Upload-Length' ? CONTENT.length : server.content.length);
  }

  send(body) {
    if (!server.isReachable) return this.onerror(new Error('Network request failed'));
    if (this.method === 'PATCH') server.content += String.fromCharCode(...body);
    this.status = server.status;
    return this.onload();
  }
}

function createPickedFile(text) {
  const file = new File(Paths.cache, `picked-${text.length}-${text[0]}`);
  file.create({ overwrite: true, intermediates: true });
  file.write(text);
  return { uri: file.uri, name: file.name, sizeBytes: text.length };
}

async function restartApp() {
  account?.close();
  ({ account } = await openTestAccount(() => undefined));
}

const getQueue = () => account.getService(createTransferQueue);
const listTransfers = () => account.getStore(uploadTransfersStore).getState().transfers;

function waitForStatuses(statuses) {
  return waitFor(() => expect(listTransfers().map(({ status }) => status)).toEqual(statuses), {
    timeout: 20_000,
  });
}

async function addTransfer({ isReachable }) {
  server.isReachable = isReachable;
  await getQueue().addTransfer(UPLOAD, ['first page,', 'second page'].map(createPickedFile));
  await waitForStatuses(isReachable ? [] : ['waiting']);
  server.isReachable = true;
}

beforeEach(async () => {
  server = { content: '', status: 200, isReachable: true };
  global.XMLHttpRequest = TusRequest;
  await AsyncStorage.clear();
  await restartApp();
});

afterEach(() => account.close());

it('sends the files one after another', async () => {
  await addTransfer({ isReachable: true });

  expect(server.content).toBe(CONTENT);
});

it('continues from the offset that the server confirms', async () => {
  server.content = 'first page,sec';

  await addTransfer({ isReachable: true });

  expect(server.content).toBe(CONTENT);
});

it('retries by itself after a lost connection', async () => {
  await addTransfer({ isReachable: false });

  await waitForStatuses([]);

  expect(server.content).toBe(CONTENT);
});

it('resumes when the app starts', async () => {
  await addTransfer({ isReachable: false });

  await restartApp();
  await waitForStatuses([]);

  expect(server.content).toBe(CONTENT);
});

it('keeps a paused transfer paused when the app starts', async () => {
  await addTransfer({ isReachable: false });
  getQueue().pauseTransfer(UPLOAD.id);

  await restartApp();

  expect(listTransfers()).toMatchObject([{ status: 'paused' }]);
});

it('deletes its files when the upload was deleted on the server', async () => {
  await addTransfer({ isReachable: false });
  const [{ files }] = listTransfers();
  server.status = 404;

  getQueue().resumeTransfer(UPLOAD.id);
  await waitForStatuses([]);

  expect(await account.services.fileStore.getUri(files[0].path)).toBeNull();
});

it('stops when a file has been removed from the device', async () => {
  await addTransfer({ isReachable: false });
  await account.services.fileStore.deleteRecursively(listTransfers()[0].files[1].path);

  getQueue().resumeTransfer(UPLOAD.id);
  await waitForStatuses(['fileMissing']);

  expect(server.content).toBe('');
});
