import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { addDays } from 'date-fns/addDays';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/services/errors';
import { readPatternFiles } from '../../src/services/patternFiles';
import { createAppStore } from '../../src/store/createAppStore';
import {
  pruneLibrary,
  removeSavedPattern,
} from '../../src/store/patterns/copyThunks';
import { selectSavedPattern } from '../../src/store/savedPatternsSlice';
import { savePattern } from '../../src/store/savedPatternThunks';
import { MemoryRealtime } from '../memory-api/memory-realtime';
import {
  createConnectivity,
  createMemoryStorage,
} from '../support/memory-device';

const PROJECT_ID = 'project';
const PREMIUM_UNTIL = '2030-06-01T00:00:00.000Z';

let project;
let membership;
let isOnline;
let files;
let store;
let running;
let storage;

function createMemoryFiles() {
  const contents = new Map();
  const writeText = async (path, text) =>
    contents.set(path, text).get(path).length;
  return {
    contents,
    writeText,
    getUri: path => path,
    readText: async path => contents.get(path),
    download: jest.fn((url, path) => writeText(path, url)),
    getFreeBytes: jest.fn(async () => 1e9),
    async remove(directory) {
      [...contents.keys()]
        .filter(path => path.startsWith(directory))
        .forEach(path => contents.delete(path));
    },
  };
}

async function handleRequest({ url }) {
  if (!isOnline) {
    throw new ApiError({
      code: NETWORK_ERROR_CODE,
      message: 'The device is offline',
    });
  }
  if (url === '/me') {
    return buildViewer();
  }
  return url === '/membership'
    ? membership
    : { project, revision: project.patternNotes };
}

function buildViewer() {
  const { premium, premiumUntil } = membership;
  return { id: 'viewer', premium, premiumUntil };
}

/** Replaces the store with one loaded from storage, and runs the launch check. */
async function launchStore() {
  await running?.stop();
  running = await createAppStore(
    {
      api: { request: handleRequest },
      device: { files, storage, connectivity: createConnectivity() },
      realtime: new MemoryRealtime(),
    },
    { viewer: running?.store.getState().session.viewer ?? buildViewer() },
    () => next => action => next(action),
  );
  ({ store } = running);
  await store.dispatch(pruneLibrary());
}

function getSavedPattern() {
  return selectSavedPattern(store.getState(), PROJECT_ID);
}

function readSavedProject() {
  return readPatternFiles(files, getSavedPattern().copy.directory);
}

/** Resolves once a save is waiting for its first photo, to the function that lets it continue. */
function pauseNextDownload() {
  return new Promise(resolvePaused =>
    files.download.mockImplementationOnce(
      () => new Promise(resolve => resolvePaused(() => resolve(1))),
    ),
  );
}

beforeEach(async () => {
  jest.setSystemTime(addDays(PREMIUM_UNTIL, -10));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  project = {
    id: PROJECT_ID,
    title: 'Harbor hat',
    owner: { username: 'fernloop' },
    patternNotes: 'Cast on 56.',
    yarns: [],
    photos: ['front', 'back'].map(name => ({
      url: name,
      thumbUrl: `small ${name}`,
    })),
  };
  membership = {
    premium: true,
    premiumUntil: PREMIUM_UNTIL,
    subscription: { state: 'active', renewalPlanId: 'premium_monthly' },
  };
  isOnline = true;
  files = createMemoryFiles();
  storage = createMemoryStorage();
  running = undefined;
  await launchStore();
});

describe('saving', () => {
  test('stores every photo and counts its size', async () => {
    await store.dispatch(savePattern(PROJECT_ID));
    const { photos } = await readSavedProject();
    expect(photos.map(photo => files.contents.get(photo.url))).toEqual([
      'front',
      'back',
    ]);
    expect(getSavedPattern().copy.byteCount).toBe(
      [...files.contents.values()].join('').length,
    );
  });

  test('keeps nothing when a photo fails', async () => {
    files.download.mockRejectedValueOnce(new Error('Download interrupted.'));
    await expect(store.dispatch(savePattern(PROJECT_ID))).rejects.toThrow(
      'nothing was saved',
    );
    expect(getSavedPattern()).toBeUndefined();
    expect(files.contents.size).toBe(0);
  });

  test('reports a disk that fills up without failing the download', async () => {
    files.getFreeBytes.mockResolvedValueOnce(1e9).mockResolvedValue(0);
    await expect(store.dispatch(savePattern(PROJECT_ID))).rejects.toThrow(
      'storage is full',
    );
    expect(files.contents.size).toBe(0);
  });

  test('a failed update leaves the previous copy', async () => {
    await store.dispatch(savePattern(PROJECT_ID));
    project = { ...project, patternNotes: 'Cast on 64.' };
    files.download.mockRejectedValueOnce(new Error('Download interrupted.'));
    await expect(store.dispatch(savePattern(PROJECT_ID))).rejects.toThrow();
    expect((await readSavedProject()).patternNotes).toBe('Cast on 56.');
  });

  test('a pattern removed during its update stays removed', async () => {
    await store.dispatch(savePattern(PROJECT_ID));
    const pause = pauseNextDownload();
    const update = store.dispatch(savePattern(PROJECT_ID));
    const resumeDownload = await pause;
    await store.dispatch(removeSavedPattern(PROJECT_ID));
    resumeDownload();
    await update;
    expect(getSavedPattern()).toBeUndefined();
  });

  test('the next launch removes the files of an interrupted save', async () => {
    const pause = pauseNextDownload();
    store.dispatch(savePattern(PROJECT_ID));
    await pause;
    await launchStore();
    expect(files.contents.size).toBe(0);
  });
});

describe('at launch', () => {
  beforeEach(() => store.dispatch(savePattern(PROJECT_ID)));

  async function launchOffline(daysPastExpiry) {
    isOnline = false;
    jest.setSystemTime(addDays(PREMIUM_UNTIL, daysPastExpiry));
    await launchStore();
  }

  test('a lapse removes the files, and keeps the entry', async () => {
    membership = {
      ...membership,
      premium: false,
      subscription: { state: 'expired', renewalPlanId: null },
    };
    await launchStore();
    expect(files.contents.size).toBe(0);
    expect(getSavedPattern()).toMatchObject({
      title: 'Harbor hat',
      copy: null,
    });
  });

  test('offline, a renewing plan keeps its copies 13 days past its date', async () => {
    await launchOffline(13);
    expect((await readSavedProject()).patternNotes).toBe('Cast on 56.');
  });

  test('offline, a renewing plan loses its copies 15 days past its date', async () => {
    await launchOffline(15);
    expect(getSavedPattern().copy).toBeNull();
  });

  test('a wrong clock removes nothing while the server confirms Premium', async () => {
    jest.setSystemTime(addDays(PREMIUM_UNTIL, 400));
    await launchStore();
    expect((await readSavedProject()).patternNotes).toBe('Cast on 56.');
  });
});
