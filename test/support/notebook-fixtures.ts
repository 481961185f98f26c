import { getBody, type ApiClient } from './api-client.ts';
import { buildProjectYarn } from './project-fixtures.ts';

export function createEntry(user: ApiClient, fields = {}) {
  return getBody(
    user.post('/notebook', {
      title: 'Harbor hat',
      status: 'active',
      ...fields,
    }),
  );
}

export function buildReservation(yarn: { id: string }, yardsNeeded: number) {
  return buildProjectYarn({ stashYarnId: yarn.id, yardsNeeded });
}

export async function getYarnAmounts(user: ApiClient, yarn: { id: string }) {
  const { skeins, yardsPerSkein, reservedYards } = await getBody(
    user.get(`/stash/${yarn.id}`),
  );
  return { totalYards: Math.round(skeins * yardsPerSkein), reservedYards };
}
