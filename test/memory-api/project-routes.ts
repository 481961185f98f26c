import { randomUUID } from 'node:crypto';
import { feedQuerySchema } from '@woolgather/domain/projects/filters';
import {
  projectSchema,
  projectSummarySchema,
} from '@woolgather/domain/projects/records';
import { createProjectSchema } from '@woolgather/domain/projects/requests';
import {
  getMainWeight,
  getPalette,
  getTotalYards,
} from '@woolgather/domain/projects/yarn-summary';
import {
  createPage,
  isVisible,
  parseInput,
  summarizeUser,
  throwError,
  throwInvalid,
  throwNotFound,
} from './state.ts';

/** Parsing with `schema` drops the fields that it lacks, and fails if it has gained one. */
function serializeProject(
  schema,
  { owner, photos, fields, likerIds, createdAt },
  viewer,
) {
  const createEntryIds = () => ({ id: randomUUID(), projectId: fields.id });
  return parseInput(schema, {
    category: null,
    audience: null,
    techniques: [],
    size: '',
    gauge: '',
    otherNeedlesMm: [],
    heldWeight: null,
    allowsRecolor: true,
    finishedOn: null,
    patternNotes: '',
    patternName: '',
    patternDesigner: '',
    patternUrl: '',
    ...fields,
    ownerId: owner.user.id,
    owner: summarizeUser(owner),
    photos: photos.map((photo, order) => ({
      ...photo,
      ...createEntryIds(),
      order,
    })),
    cover: photos[0],
    yarns: fields.yarns.map(yarn => ({
      ...createEntryIds(),
      name: '',
      colorName: '',
      heldTogether: false,
      stashYarnId: null,
      ...yarn,
    })),
    yarnWeight: getMainWeight(fields.yarns),
    totalYards: getTotalYards(fields.yarns),
    palette: getPalette(fields.yarns),
    status: 'published',
    featured: false,
    curatedScore: 0,
    likeCount: likerIds.size,
    liked: likerIds.has(viewer.user.id),
    commentCount: 0,
    recolorable: false,
    createdAt,
  });
}

function listVisibleProjects({ state, viewer }) {
  return state.projects.filter(project => isVisible(project.owner, viewer));
}

function getVisibleProject(context) {
  return (
    listVisibleProjects(context).find(
      ({ fields }) => fields.id === context.id,
    ) ?? throwNotFound()
  );
}

function getOwnPhoto({ state, viewer }, url) {
  const upload = state.uploads.find(
    ({ owner, photo }) => owner === viewer && photo.url === url,
  );
  return upload?.photo ?? throwInvalid({ photoUrls: 'Add the photo again' });
}

function setLiked(context, liked) {
  const { likerIds } = getVisibleProject(context);
  likerIds[liked ? 'add' : 'delete'](context.viewer.user.id);
  return { liked, likeCount: likerIds.size };
}

export const projectRoutes = {
  'POST /media': ({ state, viewer }) => {
    const baseUrl = `https://media.invalid/${randomUUID()}`;
    const photo = {
      url: `${baseUrl}.jpg`,
      thumbUrl: `${baseUrl}-thumb.jpg`,
      width: 640,
      height: 480,
    };
    state.uploads.push({ owner: viewer, photo });
    return photo;
  },

  'POST /projects': context => {
    const { state, viewer, body } = context;
    if (!viewer.user.verified) {
      throwError(403, 'unverified', 'Verify your account first');
    }
    const fields = {
      id: randomUUID(),
      ...parseInput(createProjectSchema, body),
    };
    if (!state.projects.some(project => project.fields.id === fields.id)) {
      state.projects.unshift({
        owner: viewer,
        fields,
        photos: fields.photoUrls.map(url => getOwnPhoto(context, url)),
        likerIds: new Set(),
        createdAt: new Date().toISOString(),
      });
    }
    return serializeProject(
      projectSchema,
      getVisibleProject({ ...context, id: fields.id }),
      viewer,
    );
  },

  'GET /projects': context => {
    const { difficulty, ownerId } = parseInput(feedQuerySchema, context.query);
    return createPage(
      listVisibleProjects(context)
        .map(project =>
          serializeProject(projectSummarySchema, project, context.viewer),
        )
        .filter(
          project => !difficulty || difficulty.includes(project.difficulty),
        )
        .filter(project => !ownerId || project.ownerId === ownerId),
    );
  },

  'GET /me/used-yarns': () => ({ items: [] }),

  'GET /search/count': () => ({ count: null, isExact: false }),

  'GET /search/relaxations': () => ({ items: [] }),

  'GET /projects/:id': context =>
    serializeProject(projectSchema, getVisibleProject(context), context.viewer),

  'PUT /projects/:id/like': context => setLiked(context, true),

  'DELETE /projects/:id/like': context => setLiked(context, false),
};
