import { randomUUID } from 'node:crypto';
import { queryWallet } from '../../../src/services/billingEndpoints.ts';
import {
  queryConversations,
  queryMessages,
  queryUnreadConversations,
} from '../../../src/services/chatEndpoints.ts';
import {
  engagementEndpoints,
  queryComments,
} from '../../../src/services/engagementEndpoints.ts';
import {
  queryKal,
  queryKalMembers,
  queryKals,
} from '../../../src/services/kalEndpoints.ts';
import { queryMilestones } from '../../../src/services/milestoneEndpoints.ts';
import {
  projectEndpoints,
  queryProject,
  queryProjects,
} from '../../../src/services/projectEndpoints.ts';
import {
  queryStash,
  stashEndpoints,
} from '../../../src/services/stashEndpoints.ts';
import { markThreadRead } from '../../../src/store/chatThunks.ts';
import { queueWrite } from '../../../src/store/outbox/outboxThunks.ts';
import { getBody } from '../../support/api-client.ts';
import { startConversation } from '../../support/conversation-fixtures.ts';
import { launchPhone } from '../../support/headless-phone.ts';
import { createKal } from '../../support/kal-fixtures.ts';
import { publishProject } from '../../support/project-fixtures.ts';
import { buyProduct, getBalance } from '../../support/purchase-fixtures.ts';
import { createStashYarn } from '../../support/stash-fixtures.ts';
import { createVideo } from '../../support/video-fixtures.ts';

const GIFT_COST = 10;

/** Each text starts with the index of the phone that wrote it. Order is promised only among one phone's writes. */
function groupTextsByPhone(newestFirst) {
  const texts = newestFirst.map(item => item.body).reverse();
  return [0, 1, 2].map(index =>
    texts.filter(text => text.startsWith(`${index} `)),
  );
}

/**
 * Two members with a project each, a conversation and a KAL. The first has two phones, a yarn and tokens. `model` is
 * what the server should hold, and the commands keep it up to date.
 */
export async function createScenario(server) {
  const kal = await createKal(server);
  const users = [kal.host, kal.member];
  const [first, second] = users;
  const projectIds = (
    await Promise.all(users.map(user => publishProject(user)))
  ).map(({ id }) => id);
  const targets = projectIds.map(id => ({ type: 'project', id }));
  const threads = [
    { kind: 'conversation', id: await startConversation(first, second) },
    { kind: 'kal', id: kal.id },
  ];
  const yarn = await createStashYarn(first);
  const video = await createVideo(server, second);
  await buyProduct(first, 'tokens_600');

  const queries = [
    ...users.map(user => queryProjects({ ownerId: user.id, sort: 'newest' })),
    ...projectIds.map(queryProject),
    ...targets.map(queryComments),
    ...threads.map(thread => queryMessages(thread)),
    queryConversations(),
    queryUnreadConversations(),
    queryKal(kal.id),
    queryKals({ scope: 'mine' }),
    queryKalMembers(kal.id),
    queryMilestones(kal.id),
    queryStash(),
    queryWallet(),
  ];
  const actors = await Promise.all(
    [0, 0, 1].map(async (userIndex, phoneIndex) => {
      const user = users[userIndex];
      const phone = await launchPhone(user);
      await phone.openQueries(...queries);
      return {
        phone,
        phoneIndex,
        user,
        userIndex,
        queries,
        projectIds,
        targets,
        threads,
        kal,
        yarn,
        video,
      };
    }),
  );

  const readResult = (query, user = first) =>
    getBody(user.get(`${query.url}?limit=100`));
  const readTexts = async query =>
    groupTextsByPhone((await readResult(query)).items);

  async function readServerState() {
    const { title, patternNotes } = await readResult(
      queryProject(projectIds[0]),
    );
    const milestones = (
      await kal.listItems(first, 'milestones?limit=100')
    ).reverse();
    const readLikes = user =>
      Promise.all(
        projectIds.map(
          async id => (await readResult(queryProject(id), user)).liked,
        ),
      );
    return {
      project: { title, patternNotes },
      likes: await Promise.all(users.map(readLikes)),
      comments: await Promise.all(
        targets.map(target => readTexts(queryComments(target))),
      ),
      messages: await Promise.all(
        threads.map(thread => readTexts(queryMessages(thread))),
      ),
      percents: users.map(user =>
        milestones
          .filter(({ userId }) => userId === user.id)
          .map(({ percent }) => percent),
      ),
      skeins: (await getBody(first.get(`/stash/${yarn.id}`))).skeins,
      balance: await getBalance(first),
    };
  }

  return { actors, readServerState, model: await readServerState() };
}

/** Presses the button again after each failure, as a member does. */
async function runUntilDone(phone, endpoint, argument) {
  if (!phone.device.connectivity.isOnline()) {
    phone.setOnline(true);
  }
  await phone.waitUntil(() =>
    phone.runMutation(endpoint, argument).then(
      () => true,
      () => false,
    ),
  );
}

// The first member's second phone leaves likes and milestones alone, since no order between two phones is promised.
const SECOND_PHONE_INDEX = 1;

function sendMessage({ phone, phoneIndex, threads }, model, { choice, text }) {
  phone.dispatch(
    queueWrite('message', { thread: threads[choice], body: text }),
  );
  model.messages[choice][phoneIndex].push(text);
}

export const COMMANDS = {
  sendMessage,
  sendAnotherMessage: sendMessage,

  readThread({ phone, threads }, _model, { choice }) {
    const thread = threads[choice];
    phone.dispatch(
      markThreadRead(
        thread.id,
        phone.getData(queryMessages(thread)).lastSequence,
      ),
    );
  },

  toggleLike({ phone, phoneIndex, userIndex, targets }, model, { choice }) {
    if (phoneIndex !== SECOND_PHONE_INDEX) {
      const liked = !model.likes[userIndex][choice];
      phone.dispatch(queueWrite('like', { target: targets[choice], liked }));
      model.likes[userIndex][choice] = liked;
    }
  },

  postComment({ phone, phoneIndex, targets }, model, { choice, text }) {
    phone.dispatch(
      queueWrite('comment', { target: targets[choice], body: text }),
    );
    model.comments[choice][phoneIndex].push(text);
  },

  async deleteComment({ phone, user, targets }, model, { choice }) {
    const comment = phone
      .getData(queryComments(targets[choice]))
      .items.find(({ authorId }) => authorId === user.id);
    if (comment) {
      await runUntilDone(
        phone,
        engagementEndpoints.endpoints.deleteComment,
        comment,
      );
      model.comments[choice] = model.comments[choice].map(texts =>
        texts.filter(text => text !== comment.body),
      );
    }
  },

  postMilestone({ phone, phoneIndex, userIndex, kal }, model) {
    if (phoneIndex !== SECOND_PHONE_INDEX) {
      const percent = (model.percents[userIndex].at(-1) ?? 0) + 5;
      phone.dispatch(queueWrite('milestone', { kalId: kal.id, percent }));
      model.percents[userIndex].push(percent);
    }
  },

  toggleCheer({ phone, kal }, _model, { choice }) {
    const milestone = phone.getData(queryMilestones(kal.id)).items[choice];
    if (milestone) {
      phone.dispatch(
        queueWrite('cheer', {
          kalId: kal.id,
          milestoneId: milestone.id,
          cheered: !milestone.cheered,
        }),
      );
    }
  },

  async editProject(
    { phone, phoneIndex, userIndex, projectIds },
    model,
    { text },
  ) {
    if (userIndex === 0) {
      const changes =
        phoneIndex === 0 ? { title: text } : { patternNotes: text };
      await runUntilDone(phone, projectEndpoints.endpoints.updateProject, {
        ...changes,
        id: projectIds[0],
      });
      Object.assign(model.project, changes);
    }
  },

  async addSkeins({ phone, userIndex, yarn }, model) {
    if (userIndex === 0) {
      const { id: yarnId, yardsPerSkein } = yarn;
      await runUntilDone(phone, stashEndpoints.endpoints.addSkeins, {
        id: randomUUID(),
        yarnId,
        yardsPerSkein,
        skeins: 2,
      });
      model.skeins += 2;
    }
  },

  sendGift({ phone, userIndex, video }, model) {
    if (userIndex === 0) {
      phone.dispatch(
        queueWrite('gift', { videoId: video.id, giftItemId: 'yarn-ball' }),
      );
      model.balance -= GIFT_COST;
    }
  },

  toggleConnection({ phone }) {
    phone.setOnline(!phone.device.connectivity.isOnline());
  },

  async restartApp({ phone, queries }) {
    await phone.restartApp();
    await phone.openQueries(...queries);
  },
};
