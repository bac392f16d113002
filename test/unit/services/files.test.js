import { Blob as NodeBlob, resolveObjectURL } from 'node:buffer';
import { URL as NodeUrl } from 'node:url';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { browserFiles } from '../../../dev/standIns/browserFiles';
import { files as deviceFiles } from '../../../device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEXT = '{"text":"pèr 😀"}';
const TEXT_BYTES = Buffer.byteLength(TEXT);
const PICKED_FILE_NAME = 'picked.bin';

/** Uses the in-memory native module that expo-file-system provides for Jest. */
function setUpDeviceFiles() {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  return {
    files: deviceFiles,
    readSpy: jest.spyOn(File.prototype, 'text'),
    selectFile(text) {
      const file = new File(Paths.cache, PICKED_FILE_NAME);
      file.create({ overwrite: true });
      file.write(text);
      getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
    },
    async getSharedFile() {
      const file = new File(shareAsync.mock.lastCall[0]);
      return { name: file.name, text: await file.text() };
    },
  };
}

function setUpBrowserFiles() {
  const link = { click: jest.fn() };
  const listenersByEvent = {};
  const input = {
    files: [],
    addEventListener(eventName, listener) {
      listenersByEvent[eventName] = listener;
    },
    click: () => listenersByEvent[input.files.length > 0 ? 'change' : 'cancel'](),
    remove: jest.fn(),
  };
  global.Blob = NodeBlob;
  global.URL = NodeUrl;
  global.document = {
    body: { append: jest.fn() },
    createElement: (tagName) => (tagName === 'a' ? link : input),
  };
  link.click.mockImplementation(() => resolveObjectURL(link.href));
  return {
    files: browserFiles,
    readSpy: jest.spyOn(NodeBlob.prototype, 'text'),
    selectFile: (text) => input.files.push(new NodeBlob([text])),
    async getSharedFile() {
      const downloadedBlob = link.click.mock.results.at(-1).value;
      return { name: link.download, text: await downloadedBlob.text() };
    },
  };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['device/files', setUpDeviceFiles],
  ['browserFiles', setUpBrowserFiles],
])('Files contract: %s', (name, setUpFiles) => {
  test('shareTextFile offers the most recent text under the file name', async () => {
    const { files, getSharedFile } = setUpFiles();
    await files.shareTextFile('backup.json', TEXT.repeat(2));
    await files.shareTextFile('backup.json', TEXT);
    await expect(getSharedFile()).resolves.toEqual({ name: 'backup.json', text: TEXT });
  });

  test('pickTextFile reads a file of exactly maxBytes', async () => {
    const { files, selectFile } = setUpFiles();
    selectFile(TEXT);
    await expect(files.pickTextFile({ maxBytes: TEXT_BYTES })).resolves.toBe(TEXT);
  });

  test('pickTextFile resolves null when the user cancels', async () => {
    const { files } = setUpFiles();
    await expect(files.pickTextFile({ maxBytes: TEXT_BYTES })).resolves.toBeNull();
  });

  test('a file over maxBytes is rejected without being read', async () => {
    const { files, selectFile, readSpy } = setUpFiles();
    selectFile(TEXT);
    await expect(files.pickTextFile({ maxBytes: TEXT_BYTES - 1 })).rejects.toMatchObject({
      name: 'FileError',
      code: 'tooLarge',
    });
    expect(readSpy).not.toHaveBeenCalled();
  });

  test('a failed read rejects with "unreadable"', async () => {
    const { files, selectFile, readSpy } = setUpFiles();
    selectFile(TEXT);
    readSpy.mockRejectedValue(new Error('Read failed'));
    await expect(files.pickTextFile({ maxBytes: TEXT_BYTES })).rejects.toMatchObject({
      name: 'FileError',
      code: 'unreadable',
    });
  });
});

describe('device/files', () => {
  test('the picker accepts every MIME type', async () => {
    const { files } = setUpDeviceFiles();
    await files.pickTextFile({ maxBytes: TEXT_BYTES });
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: '*/*' }));
  });

  test('the cached copy of a rejected file is deleted', async () => {
    const { files, selectFile } = setUpDeviceFiles();
    selectFile(TEXT);
    await expect(files.pickTextFile({ maxBytes: 1 })).rejects.toThrow();
    expect(new File(Paths.cache, PICKED_FILE_NAME).exists).toBe(false);
  });
});
