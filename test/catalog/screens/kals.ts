import {
  pressButton,
  selectRadio,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

export function listKalScreens({ getKalId }: Community): CatalogScreen[] {
  const params = { kalId: getKalId('Winter yoke-along') };
  const mysteryParams = { kalId: getKalId('Lantern mystery shawl') };
  const kal = { route: 'KalDetail', params };
  return [
    { name: 'kals', route: 'Kals' },
    { name: 'kals-discover', route: 'Kals', steps: [selectRadio('Discover')] },
    { name: 'kal', ...kal },
    { name: 'kal-milestone', ...kal, steps: [pressButton('Post a milestone')] },
    { name: 'kal-chat', ...kal, steps: [selectRadio(/^Chat/)] },
    { name: 'kal-finished', ...kal, steps: [selectRadio(/^Finished/)] },
    { name: 'kal-about', route: 'KalAbout', params },
    { name: 'kal-schedule', ...kal, steps: [selectRadio('Schedule')] },
    { name: 'kal-members', route: 'KalMembers', params },
    { name: 'kal-mystery', route: 'KalDetail', params: mysteryParams },
    {
      name: 'kal-clues',
      route: 'KalDetail',
      params: { ...mysteryParams, section: 'schedule' },
    },
    {
      name: 'kal-clue',
      route: 'KalStep',
      startRoute: 'KalDetail',
      params: mysteryParams,
      steps: [pressButton(/^Up next/)],
    },
    {
      name: 'kal-mystery-chat',
      route: 'KalDetail',
      params: { ...mysteryParams, section: 'chat' },
    },
    {
      name: 'kal-reply',
      route: 'KalDetail',
      params: { ...mysteryParams, section: 'chat' },
      steps: [pressButton(/It blocks flat/), pressButton('Reply')],
    },
    { name: 'kal-kit', route: 'KalKit', params: mysteryParams },
    {
      name: 'kal-preview',
      route: 'KalDetail',
      params: { kalId: getKalId('Hats for the night shelter') },
    },
    {
      name: 'kal-closed',
      route: 'KalDetail',
      params: { kalId: getKalId('Second sock support group') },
    },
    {
      name: 'kal-prizes',
      route: 'KalDetail',
      params: {
        kalId: getKalId('Second sock support group'),
        section: 'finished',
      },
    },
    { name: 'kal-create', route: 'CreateKal' },
    { name: 'kal-day', route: 'CreateKal', steps: [pressButton(/^Ends/)] },
    {
      name: 'kal-time-zone',
      route: 'CreateKal',
      steps: [pressButton(/^Time zone/)],
    },
    {
      name: 'kal-project',
      route: 'CreateKal',
      steps: [pressButton(/Choose a project/)],
    },
  ];
}

export function listHostScreens({ getKalId }: Community): CatalogScreen[] {
  const params = { kalId: getKalId('Winter yoke-along') };
  const kal = { route: 'KalDetail', params };
  const openHostTools = pressButton('Host tools');
  return [
    { name: 'kal-completed', ...kal },
    { name: 'kal-host-tools', ...kal, steps: [openHostTools] },
    {
      name: 'kal-announcement',
      ...kal,
      steps: [openHostTools, pressButton('Edit announcement')],
    },
    { name: 'kal-edit', route: 'EditKal', params },
    { name: 'kal-step', route: 'EditKalStep', params },
    { name: 'kal-step-run', route: 'AddKalStepRun', params },
    { name: 'kal-supplies', route: 'EditKalSupplies', params },
    {
      name: 'kal-as-member',
      ...kal,
      steps: [
        openHostTools,
        pressButton('View as a member'),
        selectRadio(/^Step 2/),
      ],
    },
  ];
}
