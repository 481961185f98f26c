import { getBody } from '../../support/api-client.ts';
import { addPattern, createPdf } from '../../support/pattern-fixtures.ts';
import {
  pressButton,
  type CatalogScreen,
  type Step,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

const tapPage: Step = ({ page }) => page.mouse.click(200, 150);

export async function listPatternScreens({
  server,
  signIn,
}: Community): Promise<CatalogScreen[]> {
  const member = await signIn('member');
  const [file] = (await getBody(member.get('/pattern-files?q=harbor'))).items;
  const [locked] = (await getBody(member.get('/pattern-files?q=moss'))).items;
  const { id: lockedId } =
    locked ??
    (await addPattern(
      server,
      member,
      await createPdf({ userPassword: 'purl' }),
      'Moss mittens.pdf',
    ));
  const reader = { route: 'PatternReader', params: { fileId: file.id } };
  const openMenu = pressButton(`Options for ${file.title}`);
  return [
    { name: 'pattern-library', route: 'Notebook', params: { tab: 'patterns' } },
    { name: 'pattern-menu', ...reader, steps: [openMenu] },
    { name: 'pattern-page', ...reader },
    {
      name: 'pattern-text',
      ...reader,
      steps: [pressButton('Show as large text')],
    },
    { name: 'pattern-grid', ...reader, steps: [pressButton('All pages')] },
    { name: 'pattern-bar', ...reader, steps: [pressButton('Row bar')] },
    {
      name: 'pattern-bar-settings',
      ...reader,
      steps: [pressButton('Row bar'), pressButton('Bar settings')],
    },
    { name: 'pattern-note', ...reader, steps: [pressButton('Note'), tapPage] },
    {
      name: 'pattern-password',
      route: 'PatternReader',
      params: { fileId: lockedId },
    },
  ];
}
