import { describe, expect, test } from 'vitest';
import { Settings } from '../../server/src/core/settings.ts';
import { queryProjects } from '../../src/services/projectEndpoints.ts';
import {
  draftAdded,
  draftChanged,
  selectDraft,
} from '../../src/store/draftsSlice.ts';
import {
  addDraftPhotos,
  cancelPublish,
  createDraft,
  deleteDraft,
  startProjectEdit,
} from '../../src/store/draftThunks.ts';
import { getDraftDetails } from '../../src/store/draftValues.ts';
import { queueWrite } from '../../src/store/outbox/outboxThunks.ts';
import {
  finishPublishedDrafts,
  publishDraft,
} from '../../src/store/publishDraft.ts';
import { getBody } from '../support/api-client.ts';
import { throwNetworkError } from '../support/headless-phone.ts';
import { createKal } from '../support/kal-fixtures.ts';
import {
  buildProjectYarn,
  createPhoto,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

/** What the API client reports for a proxy's HTML page. */
const PROXY_FAILURE = {
  code: 'unknown',
  message: 'Request failed with status code 502',
};

function bindDraft(phone, id) {
  const getDraft = () => selectDraft(phone.state, id);
  return {
    phone,
    id,
    getDraft,
    changeDraft: changes => phone.dispatch(draftChanged(id, changes)),
    /** Resolves to the project or the error. */
    sendDraft: () =>
      phone
        .dispatch(publishDraft(getDraft(), getDraftDetails(getDraft())))
        .catch(error => error),
  };
}

/** A draft that uses 900 of the 1,000 yd in the stash. */
async function startDraft(maker?, fields = {}) {
  const user = maker ?? (await server.createUser());
  const phone = await launchPhone(user);
  const yarn = await createStashYarn(user, { yardsPerSkein: 100, skeins: 10 });
  const buildYarns = yardsNeeded => [
    buildProjectYarn({ stashYarnId: yarn.id, yardsNeeded }),
  ];
  const draft = createDraft({
    title: 'Harbor hat',
    difficulty: 'easy',
    needleMm: 4.5,
    yarns: buildYarns(900),
    ...fields,
  });
  phone.dispatch(draftAdded(draft));
  phone.device.files.contents.set('picked', await createPhoto());
  await phone.dispatch(
    addDraftPhotos(draft.id, [
      { uri: 'picked', name: 'photo.jpg', type: 'image/jpeg' },
    ]),
  );
  return {
    ...bindDraft(phone, draft.id),
    user,
    buildYarns,
    getStashYards: async () =>
      Math.round((await getBody(user.get(`/stash/${yarn.id}`))).skeins * 100),
    listProjects: async () =>
      (await getBody(user.get(`/projects?ownerId=${user.id}`))).items,
  };
}

async function startEdit() {
  const user = await server.createUser();
  const project = await publishProject(user);
  const phone = await launchPhone(user);
  phone.dispatch(startProjectEdit(project));
  const path = `/projects/${project.id}`;
  return {
    ...bindDraft(phone, project.id),
    user,
    path,
    getProject: () => getBody(user.get(path)),
  };
}

/** The server receives the request, and the phone loses its connection before the answer. */
async function sendWithLostAnswer(
  { phone, sendDraft },
  prefix = 'POST /projects',
) {
  const { intercept } = phone;
  phone.intercept = async (name, send) => {
    const result = await send();
    if (!name.startsWith(prefix)) {
      return result;
    }
    phone.setOnline(false);
    throwNetworkError();
  };
  await sendDraft();
  phone.intercept = intercept;
  phone.setOnline(true);
}

/** Runs `action` while the request is on its way, and resolves once the server has answered it. */
async function interruptSending({ phone, sendDraft }, prefix, action) {
  const { intercept } = phone;
  let request;
  phone.intercept = (name, send) => {
    if (!name.startsWith(prefix)) {
      return send();
    }
    phone.intercept = intercept;
    request = Promise.resolve()
      .then(() => phone.dispatch(action))
      .then(send);
    return request;
  };
  await sendDraft();
  await Promise.allSettled([request]);
  await phone.waitForOutbox();
}

describe('a draft that is being sent', () => {
  test.each(['POST /media', 'POST /projects'])(
    'is not published if it is deleted during %s',
    async prefix => {
      const draft = await startDraft();
      await interruptSending(draft, prefix, deleteDraft(draft.id));
      expect(await draft.listProjects()).toEqual([]);
      expect(await draft.getStashYards()).toBe(1000);
    },
  );

  test('can be cancelled after the server has stored it, and published later', async () => {
    const { phone, id, sendDraft, listProjects, getStashYards } =
      await startDraft();
    const { intercept } = phone;
    phone.intercept = async (name, send) => {
      const result = await send();
      if (name === 'POST /projects') {
        phone.dispatch(cancelPublish(id));
      }
      return result;
    };
    await sendDraft();
    await phone.waitForOutbox();
    expect(await listProjects()).toEqual([]);

    phone.intercept = intercept;
    await sendDraft();

    expect(await listProjects()).toHaveLength(1);
    expect(await getStashYards()).toBe(100);
  });

  test('leaves its project as it was if the edit is discarded', async () => {
    const edit = await startEdit();
    edit.changeDraft({ title: 'Discarded title' });
    await interruptSending(edit, 'PATCH', deleteDraft(edit.id));
    expect((await edit.getProject()).title).toBe('Harbor hat');
  });

  test('also saves notes that are typed meanwhile', async () => {
    const draft = await startDraft();
    await interruptSending(
      draft,
      'POST /projects',
      draftChanged(draft.id, { patternNotes: 'Late notes' }),
    );
    expect(
      (await draft.user.get(`/projects/${draft.id}`)).body.patternNotes,
    ).toBe('Late notes');
  });
});

describe('after a publish’s answer is lost', () => {
  test('corrected lengths settle the stash', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);

    draft.changeDraft({ yarns: draft.buildYarns(90) });
    await draft.sendDraft();

    expect(await draft.listProjects()).toHaveLength(1);
    expect(await draft.getStashYards()).toBe(910);
  });

  test('a draft whose project was deleted publishes anew, and deducts once', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);
    await getBody(draft.user.delete(`/projects/${draft.id}`));

    await draft.sendDraft();

    expect(await draft.listProjects()).toHaveLength(1);
    expect(await draft.getStashYards()).toBe(100);
  });

  test('the app finds the project by its id and drops the draft', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);
    await draft.phone.dispatch(finishPublishedDrafts());
    expect(draft.getDraft()).toBeUndefined();
  });

  test('deleting the draft takes back the project and its yarn', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);
    await draft.phone.restartApp();

    draft.phone.dispatch(deleteDraft(draft.id));
    await draft.phone.waitForOutbox();

    expect(await draft.listProjects()).toEqual([]);
    expect(await draft.getStashYards()).toBe(1000);
  });

  test('deleting the draft leaves a project that the member has seen', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);
    await draft.phone.openQueries(queryProjects({ ownerId: draft.user.id }));

    draft.phone.dispatch(deleteDraft(draft.id));
    await draft.phone.waitForOutbox();

    expect(await draft.listProjects()).toHaveLength(1);
  });

  test('a draft that has changed since is kept', async () => {
    const draft = await startDraft();
    await sendWithLostAnswer(draft);
    draft.changeDraft({ patternNotes: 'More notes' });
    await draft.phone.dispatch(finishPublishedDrafts());
    expect(draft.getDraft().patternNotes).toBe('More notes');
  });
});

test.each(['POST /media', 'POST /projects'])(
  'a proxy’s 502 for %s is retried',
  async prefix => {
    const { phone, sendDraft, listProjects } = await startDraft();
    phone.failRequests(prefix, { failure: PROXY_FAILURE });
    await sendDraft();
    expect(await listProjects()).toHaveLength(1);
  },
);

test('a project reaches its KAL’s gallery despite a 503', async () => {
  const kal = await createKal(server);
  await kal.postMilestone(kal.member, 100);
  const { phone, id, sendDraft } = await startDraft(kal.member, {
    kal: { id: kal.id, name: 'Yoke-along' },
  });
  phone.failRequests('PUT /kals', {
    failure: { status: 503, code: 'unavailable', message: 'Down' },
  });

  await sendDraft();
  await phone.waitForOutbox();

  expect(await kal.listItems(kal.host, 'finishers')).toMatchObject([
    { project: { id } },
  ]);
});

describe('an edit', () => {
  test('of the title keeps notes that another phone added', async () => {
    const { user, path, changeDraft, sendDraft, getProject } =
      await startEdit();
    changeDraft({ title: 'Watch cap' });
    await getBody(user.patch(path, { patternNotes: 'From the other phone' }));

    await sendDraft();

    expect(await getProject()).toMatchObject({
      title: 'Watch cap',
      patternNotes: 'From the other phone',
    });
  });

  test('that is changed back after a lost answer is sent again', async () => {
    const edit = await startEdit();
    edit.changeDraft({ title: 'Watch cap' });
    await sendWithLostAnswer(edit, 'PATCH');

    edit.changeDraft({ title: 'Harbor hat' });
    await edit.sendDraft();

    expect((await edit.getProject()).title).toBe('Harbor hat');
  });

  test('of a deleted project becomes a draft that can be published', async () => {
    const { user, path, changeDraft, sendDraft } = await startEdit();
    changeDraft({ title: 'Watch cap' });
    await getBody(user.delete(path));

    expect((await sendDraft()).failure.code).toBe('project_deleted');
    expect((await sendDraft()).title).toBe('Watch cap');
  });
});

test('an app that is too old keeps its session and its unsent writes', async () => {
  const [user, maker] = await server.createUsers(2);
  const { id } = await publishProject(maker);
  const phone = await launchPhone(user);
  const settings = server.app.get(Settings);

  settings.minAppVersion = '99.0.0';
  phone.dispatch(
    queueWrite('comment', { target: { type: 'project', id }, body: 'Lovely' }),
  );
  await phone.waitUntil(() => phone.state.connection.isUpdateRequired);
  settings.minAppVersion = undefined;
  await phone.restartApp();
  await phone.waitForOutbox();

  expect((await getBody(maker.get(`/projects/${id}`))).commentCount).toBe(1);
});

test('a photo whose upload has expired is sent again', async () => {
  const { getDraft, changeDraft, sendDraft } = await startDraft();
  const url = `${server.url}/media/expired.jpg`;
  changeDraft({ photos: [{ ...getDraft().photos[0], url }] });
  expect((await sendDraft()).photos).toHaveLength(1);
});
