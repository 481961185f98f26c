import { YARN_LINES } from '../../../dev/seed/content/yarns.ts';
import {
  fillField,
  pickFile,
  pressButton,
  selectRadio,
  type CatalogScreen,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

function pickCsvFile(...lines: string[]): ReturnType<typeof pickFile> {
  return pickFile('Choose a file', {
    name: 'my yarn.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

const pickStashFile = pickCsvFile(
  'Yarn,Color,Weight,Yards per skein,Skeins',
  'Upland DK,Navy,DK,120,6',
  'Upland DK,Rust,,120,1',
  'Oddment,153,,90,0.5',
);
const pickFrenchFile = pickCsvFile(
  'Marque;Fil;Couleur;Longueur;Pelotes',
  'Le Pré;Brume;Marine;50 g = 125 m;6',
  'Le Pré;Rosée;Moutarde;100 g = 420 m;2',
);
const { brand, name, yardsPerSkein } = YARN_LINES.worsted;
const pickChangedFile = pickCsvFile(
  'Brand,Yarn,Color,Lot,Weight,Yards per skein,Skeins,Shop',
  `${brand},${name},Midnight,0417,Worsted,${yardsPerSkein},3,`,
  `${brand},${name},Pine,0933,Worsted,${yardsPerSkein},6,The Wool Shed`,
);
const selectYarns = [
  pressButton('Stash options'),
  pressButton(/^Select yarns/),
  pressButton('Select all'),
];

export function listStashScreens({
  getProjectId,
  getYarnId,
}: Community): CatalogScreen[] {
  const params = { yarnId: getYarnId('Midnight') };
  const openColorSheet = pressButton('Color: Choose');
  return [
    { name: 'stash', route: 'Stash' },
    {
      name: 'stash-filters',
      route: 'Stash',
      steps: [pressButton('Filter and sort')],
    },
    { name: 'stash-selection', route: 'Stash', steps: selectYarns },
    {
      name: 'stash-bulk-edit',
      route: 'Stash',
      steps: [...selectYarns, pressButton('Edit')],
    },
    {
      name: 'stash-list',
      route: 'Stash',
      steps: [pressButton(/^Show as a/)],
    },
    { name: 'stash-fibers', route: 'LineFibers' },
    {
      name: 'yarn-multicolor',
      route: 'EditStashYarn',
      params: { yarnId: getYarnId('Tide pool') },
    },
    {
      name: 'yarn-completion',
      route: 'AddStashYarn',
      steps: [fillField('Brand', brand.slice(0, 3))],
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
    {
      name: 'confirm-shade',
      route: 'ConfirmColors',
      steps: [pressButton(/^Mustard.*guessed$/)],
    },
    { name: 'import', route: 'StashImport' },
    { name: 'import-columns', route: 'StashImport', steps: [pickFrenchFile] },
    {
      name: 'import-column',
      route: 'StashImport',
      steps: [pickFrenchFile, pressButton(/^Pelotes/)],
    },
    { name: 'import-changes', route: 'StashImport', steps: [pickChangedFile] },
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
