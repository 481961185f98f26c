import {
  fillField,
  pickFile,
  pressButton,
  selectRadio,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

const pickStashFile = pickFile('Choose a file', {
  name: 'my yarn.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Yarn,Color,Weight,Yards per skein,Skeins',
      'Upland DK,Navy,DK,120,6',
      'Upland DK,Rust,DK,120,1',
      'Oddment,153,,90,0.5',
    ].join('\n'),
  ),
});

export function listStashScreens({
  getProjectId,
  getYarnId,
}: Community): CatalogScreen[] {
  const params = { yarnId: getYarnId('Midnight') };
  const openColorSheet = pressButton('Color: Choose');
  return [
    { name: 'stash', route: 'Stash' },
    {
      name: 'stash-weights',
      route: 'Stash',
      steps: [pressButton('Filter: Weight')],
    },
    { name: 'yarn', route: 'StashYarn', params },
    {
      name: 'yarn-leftover',
      route: 'StashYarn',
      params,
      steps: [pressButton('Weigh a leftover')],
    },
    { name: 'yarn-edit', route: 'EditStashYarn', params },
    { name: 'yarn-add', route: 'AddStashYarn' },
    { name: 'yarn-swatches', route: 'AddStashYarn', steps: [openColorSheet] },
    {
      name: 'yarn-color-picker',
      route: 'AddStashYarn',
      steps: [openColorSheet, selectRadio('Picker')],
    },
    {
      name: 'yarn-fiber',
      route: 'AddStashYarn',
      steps: [pressButton('Add a fiber')],
    },
    {
      name: 'yarn-same-lot',
      route: 'AddStashYarn',
      startRoute: 'StashYarn',
      params,
      steps: [
        pressButton('Add another color of this yarn'),
        openColorSheet,
        selectRadio('Navy'),
        pressButton('Use this color'),
        fillField('Color name', 'Midnight'),
        fillField('Dye lot', '0417'),
        pressButton('Save yarn'),
      ],
    },
    { name: 'used-up', route: 'UsedUpYarns' },
    { name: 'confirm-colors', route: 'ConfirmColors' },
    { name: 'import', route: 'StashImport' },
    { name: 'import-review', route: 'StashImport', steps: [pickStashFile] },
    {
      name: 'import-row',
      route: 'StashImport',
      steps: [pickStashFile, pressButton(/^Navy/)],
    },
    {
      name: 'in-stash',
      route: 'ProjectDetail',
      params: { projectId: getProjectId('Harbor yoke') },
      steps: [
        phone =>
          phone
            .getButton(/^In stash/)
            .last()
            .scrollIntoViewIfNeeded(),
      ],
    },
    { name: 'suggestions', route: 'Suggestions' },
    {
      name: 'suggestions-one-short',
      route: 'Suggestions',
      steps: [selectRadio('One yarn short')],
    },
    {
      name: 'suggestions-any-color',
      route: 'Suggestions',
      steps: [selectRadio('Any color')],
    },
    {
      name: 'make-from-stash',
      route: 'MakeFromStash',
      params: { projectId: getProjectId('Harbor yoke') },
    },
    {
      name: 'make-from-stash-swap',
      route: 'MakeFromStash',
      params: { projectId: getProjectId('Harbor yoke') },
      steps: [pressButton(/^Fleece/)],
    },
    {
      name: 'make-from-stash-size',
      route: 'MakeFromStash',
      params: { projectId: getProjectId('Harbor yoke') },
      steps: [selectRadio('My own')],
    },
  ];
}
