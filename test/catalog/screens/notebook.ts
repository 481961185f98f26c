import { getBody } from '../../support/api-client.ts';
import {
  fillField,
  pickFile,
  pressButton,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

export async function listNotebookScreens({
  signIn,
  getYarnId,
  getProjectId,
  photoFile,
}: Community): Promise<CatalogScreen[]> {
  const { items: entries } = await getBody(
    (await signIn('member')).get('/notebook'),
  );
  const openEntry = (title: string, route = 'NotebookEntry') => ({
    route,
    params: { entryId: entries.find(entry => entry.title === title).id },
  });
  const yoke = openEntry('Green harbor yoke');
  const counterEditor = {
    ...yoke,
    route: 'EditCounter',
    startRoute: yoke.route,
  };
  const editCounter = pressButton(/^Edit Body rounds/);
  const hat = openEntry('Stormy hat for Jo');

  return [
    { name: 'notebook', route: 'Notebook' },
    {
      name: 'notebook-finished',
      route: 'Notebook',
      params: { tab: 'finished' },
    },
    {
      name: 'notebook-search',
      route: 'Notebook',
      steps: [pressButton('Search your notebook')],
    },
    {
      name: 'notebook-new',
      route: 'Notebook',
      steps: [pressButton('Add to your notebook'), pressButton(/^New entry/)],
    },
    {
      name: 'notebook-make-this',
      route: 'ProjectDetail',
      params: { projectId: getProjectId('Harbor yoke') },
      steps: [pressButton('Make this')],
    },
    {
      name: 'notebook-yarn',
      route: 'StashYarn',
      params: { yarnId: getYarnId('Pine') },
    },
    { name: 'notebook-shopping', route: 'ShoppingList' },
    {
      name: 'notebook-purchase',
      route: 'ShoppingList',
      steps: [({ page }) => page.getByRole('checkbox').first().click()],
    },
    {
      name: 'notebook-past-work',
      route: 'PastWork',
      steps: [
        pressButton('Choose photos'),
        pickFile('Choose from library', [photoFile, photoFile]),
      ],
    },
    { name: 'entry', ...yoke },
    { name: 'entry-note', ...yoke, steps: [pressButton('Add a note')] },
    {
      name: 'entry-progress',
      ...yoke,
      steps: [pressButton(/^Change progress/)],
    },
    {
      name: 'entry-weigh',
      ...yoke,
      steps: [
        pressButton('Weigh'),
        pressButton('Pine · Skerry Mill Quayside'),
        fillField('On the scale', '25'),
        fillField('Plus whole skeins', '3'),
      ],
    },
    { name: 'entry-counter', ...counterEditor, steps: [editCounter] },
    {
      name: 'entry-reminder',
      ...counterEditor,
      steps: [editCounter, pressButton(/^Decrease/)],
    },
    { name: 'entry-edit', ...openEntry('Green harbor yoke', 'EditEntry') },
    { name: 'entry-finish', ...openEntry('Green harbor yoke', 'FinishEntry') },
    { name: 'entry-queued', ...openEntry('First snow mittens') },
    { name: 'entry-finished', ...hat },
    { name: 'entry-publish', ...hat, steps: [pressButton('Publish')] },
  ];
}
