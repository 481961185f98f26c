import type { Phone } from '../../browser/support/phone.ts';
import { pressButton, type CatalogScreen } from '../catalog-screen.ts';
import type { Community } from '../community.ts';

export const STORE_SCREENS: CatalogScreen[] = [
  { name: 'paywall', route: 'Premium' },
  { name: 'token-ledger', route: 'Purchases' },
  {
    name: 'token-packs',
    route: 'Purchases',
    steps: [pressButton('Get tokens')],
  },
];

/** Saves the open project unless it is saved already. */
export async function savePattern(phone: Phone) {
  await phone.getButton(/^(Save offline|Open saved)$/).waitFor();
  if (await phone.getButton('Save offline').isVisible()) {
    await phone.getButton('Save offline').click();
  }
  await phone.getButton('Open saved').waitFor();
}

export function listSubscriberScreens({
  getProjectId,
}: Community): CatalogScreen[] {
  const fromProject = {
    startRoute: 'ProjectDetail',
    params: { projectId: getProjectId('Dusk shawl') },
  };
  const openReader = [savePattern, pressButton('Open saved')];
  return [
    { name: 'subscription', route: 'Premium' },
    {
      name: 'change-plan',
      route: 'Premium',
      steps: [pressButton('Change plan')],
    },
    { name: 'purchases', route: 'Purchases', params: { tab: 'purchases' } },
    {
      name: 'advanced-filters',
      route: 'Home',
      steps: [
        pressButton('Filters'),
        phone => phone.getField('Length from').scrollIntoViewIfNeeded(),
      ],
    },
    {
      name: 'reader',
      route: 'PatternReader',
      ...fromProject,
      steps: openReader,
    },
    {
      name: 'saved-patterns',
      route: 'SavedPatterns',
      ...fromProject,
      steps: [savePattern, phone => phone.openLink('saved')],
    },
  ];
}
