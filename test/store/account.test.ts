import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { queryConversation } from '../../src/services/chatEndpoints.ts';
import { queryProject } from '../../src/services/projectEndpoints.ts';
import { draftAdded } from '../../src/store/draftsSlice.ts';
import { addDraftPhotos, createDraft } from '../../src/store/draftThunks.ts';
import { saveArchive, saveExport } from '../../src/store/exportThunks.ts';
import { getBody } from '../support/api-client.ts';
import { sendDirectMessage } from '../support/conversation-fixtures.ts';
import { reportTarget } from '../support/moderation-fixtures.ts';
import { uploadPattern } from '../support/pattern-fixtures.ts';
import { createPhoto, publishProject } from '../support/project-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

async function launchPhoneWithDraft(user, documents) {
  const phone = await launchPhone(user, { documents });
  const draft = createDraft({ title: 'Half-written hat' });
  phone.dispatch(draftAdded(draft));
  phone.device.files.contents.set('picked', await createPhoto());
  await phone.dispatch(
    addDraftPhotos(draft.id, [
      { uri: 'picked', name: 'hat.jpg', type: 'image/jpeg' },
    ]),
  );
  return phone;
}

test('the export holds the phone’s drafts', async () => {
  const saveDocument = vi.fn();
  const phone = await launchPhoneWithDraft(await server.createUser(), {
    saveDocument,
  });
  await phone.dispatch(saveExport());
  expect(JSON.parse(saveDocument.mock.calls[0][0].text).drafts).toMatchObject([
    { title: 'Half-written hat' },
  ]);
});

test('the archive holds a draft’s photo and the pattern files', async () => {
  const user = await server.createUser();
  await uploadPattern(user);
  let files;
  const phone = await launchPhoneWithDraft(user, {
    saveFile: ({ uri }) =>
      (files = unzipSync(phone.device.files.contents.get(uri))),
  });
  await phone.dispatch(saveArchive());
  const [{ photoUrls }] = JSON.parse(strFromU8(files['drafts.json']));
  expect(Object.keys(files)).toEqual([
    'woolgather-export.json',
    'drafts.json',
    photoUrls[0],
    expect.stringMatching(/^patterns\/1 .+\.pdf$/),
  ]);
});

test('an open conversation stays when the other member deletes their account', async () => {
  const [user, peer] = await server.createUsers(2);
  const { conversationId } = await sendDirectMessage(user, peer, 'Hello');
  const phone = await launchPhone(user);
  const query = queryConversation(conversationId);
  await phone.openQueries(query);
  await getBody(peer.delete('/me', { password: peer.password }));
  await phone.waitUntil(() => phone.getData(query)?.peerDeleted);
  expect(phone.getData(query).peer.username).toBe('Deleted member');
});

test('an owner’s open project shows at once that it is hidden', async () => {
  const [owner, ...reporters] = await server.createUsers(4);
  const project = await publishProject(owner);
  const phone = await launchPhone(owner);
  const query = queryProject(project.id);
  await phone.openQueries(query);
  await reportTarget(reporters, 'project', project);
  await phone.waitUntil(() => phone.getData(query).status !== 'published');
  expect(phone.getData(query).status).toBe('hidden');
});
