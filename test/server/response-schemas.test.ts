import {
  kalDetailSchema,
  kalMemberSchema,
  milestoneSchema,
} from '@woolgather/domain/kals/records';
import { reportSchema } from '@woolgather/domain/moderation/records';
import { projectSchema } from '@woolgather/domain/projects/records';
import {
  blockSchema,
  currentUserSchema,
} from '@woolgather/domain/users/records';
import { expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { postReport } from '../support/moderation-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const kal = await createKal(server);
const { host } = kal;

async function createBlock() {
  await getBody(host.put(`/blocks/${(await server.createUser()).id}`));
  return (await getBody(host.get('/blocks'))).items[0];
}

function createReport() {
  return getBody(postReport(host, 'user', kal.member));
}

test.each([
  ['user', currentUserSchema, () => getBody(host.get('/me'))],
  ['project', projectSchema, () => publishProject(host)],
  ['KAL', kalDetailSchema, () => kal.getDetail(host)],
  [
    'KAL member',
    kalMemberSchema,
    async () => (await kal.listItems(host, 'members'))[0],
  ],
  ['milestone', milestoneSchema, () => kal.postMilestone(host, 10)],
  ['block', blockSchema, createBlock],
  ['report', reportSchema, createReport],
])(
  'a %s has exactly the fields of its schema',
  async (_name, schema, getRecord) => {
    expect(schema.validate(await getRecord()).error).toBeUndefined();
  },
);
