import {
  fillField,
  pickFile,
  pressButton,
  selectRadio,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

const PUBLISH = { route: 'Publish', startRoute: 'Home' };
const startDraft = pressButton('Publish a project');

export function listProjectScreens({
  getProjectId,
  photoFile,
  photoUrls,
}: Community): CatalogScreen[] {
  const params = { projectId: getProjectId('Harbor yoke') };
  const project = { route: 'ProjectDetail', params };
  return [
    { name: 'home', route: 'Home' },
    { name: 'home-filters', route: 'Home', steps: [pressButton('Filters')] },
    { name: 'project', ...project },
    { name: 'project-menu', ...project, steps: [pressButton('More options')] },
    {
      name: 'project-comments',
      ...project,
      steps: [pressButton(/^\d+ comments$/)],
    },
    { name: 'photo-viewer', route: 'PhotoViewer', params: { uris: photoUrls } },
    { name: 'swapper', route: 'ColorSwapper', params },
    { name: 'swapper-start', route: 'ColorSwapper', params: {} },
    {
      name: 'publish-yarn',
      ...PUBLISH,
      steps: [startDraft, pressButton('Type a yarn')],
    },
    {
      name: 'publish-stash',
      ...PUBLISH,
      steps: [startDraft, pressButton('From my stash')],
    },
    {
      name: 'publish',
      ...PUBLISH,
      steps: [
        startDraft,
        pressButton('Add photos'),
        pickFile('Choose from library', photoFile),
        fillField('Title', 'Second snow mittens'),
        selectRadio('Intermediate'),
        fillField('Needle size', '30'),
      ],
    },
  ];
}
