import { expect } from '@playwright/test';
import type { Phone } from '../../browser/support/phone.ts';
import {
  addPhotos,
  addTypedYarn,
  fillProjectDetails,
} from '../../browser/support/publish-form.ts';
import {
  fillField,
  pickFile,
  pressButton,
  selectRadio,
  type CatalogScreen,
  type Step,
} from '../catalog-screen.ts';
import type { Community } from '../community.ts';

const PUBLISH = { route: 'Publish', startRoute: 'Home' };
const startDraft = pressButton('Publish a project');

async function sendDraft(phone: Phone) {
  await startDraft(phone);
  await addPhotos(phone, 1);
  await fillProjectDetails(phone, 'Second snow mittens');
  await addTypedYarn(phone);
  await phone.getButton('Publish').click();
}

/** What it shows depends on the session's network. */
export const SENDING_DRAFT_SCREEN: CatalogScreen = {
  name: 'draft-sent',
  ...PUBLISH,
  steps: [sendDraft],
};

export const SENDING_DRAFT_ROW_SCREEN: CatalogScreen = {
  name: 'draft-row',
  route: 'MyProfile',
  startRoute: 'Home',
  steps: [
    sendDraft,
    pressButton('Close'),
    ({ page }) => page.getByRole('tab', { name: 'Profile' }).click(),
  ],
};

/** The grid mounts a card only when it is near the window. */
async function scrollToAd({ page }: Phone) {
  const ad = page.getByRole('link', { name: /^Ad from/ }).first();
  await page.mouse.move(100, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(ad).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await ad.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

function searchFor(text: string, expectedButtonName: RegExp): Step {
  return async phone => {
    await phone.page.getByRole('searchbox').fill(text);
    await phone.getButton(expectedButtonName).first().waitFor();
  };
}

function scrollToText(text: string): Step {
  return phone =>
    phone
      .getText(text)
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

export function listMakerScreens({ getProjectId }: Community): CatalogScreen[] {
  return [
    {
      name: 'own-project',
      route: 'ProjectDetail',
      params: { projectId: getProjectId('Harbor yoke') },
      steps: [scrollToText('In other yarns')],
    },
  ];
}

export function listProjectScreens({
  getProjectId,
  photoFile,
  photoUrls,
}: Community): CatalogScreen[] {
  const params = { projectId: getProjectId('Harbor yoke') };
  const project = { route: 'ProjectDetail', params };
  return [
    { name: 'home', route: 'Home' },
    { name: 'home-ad', route: 'Home', steps: [scrollToAd] },
    { name: 'home-filters', route: 'Home', steps: [pressButton('Filters')] },
    {
      name: 'home-following',
      route: 'Home',
      steps: [selectRadio('Following')],
    },
    {
      name: 'home-search',
      route: 'Home',
      steps: [searchFor('hazle', /^hook_and_hazel Maker/)],
    },
    {
      name: 'home-search-empty',
      route: 'Home',
      steps: [searchFor('baby socks in DK', /^Search without/)],
    },
    { name: 'project', ...project },
    { name: 'project-details', ...project, steps: [scrollToText('Gauge')] },
    { name: 'project-menu', ...project, steps: [pressButton('More options')] },
    {
      name: 'project-comments',
      ...project,
      steps: [pressButton(/^\d+ comments$/)],
    },
    {
      name: 'project-reply',
      ...project,
      steps: [
        pressButton(/^Reply to/),
        fillField('Add a comment', 'Thank you, @'),
      ],
    },
    {
      name: 'project-related',
      ...project,
      steps: [scrollToText('More by fernloop')],
    },
    { name: 'project-share', ...project, steps: [pressButton('Share')] },
    { name: 'same-pattern', route: 'SamePattern', params },
    { name: 'photo-viewer', route: 'PhotoViewer', params: { uris: photoUrls } },
    { name: 'swapper', route: 'ColorSwapper', params },
    {
      name: 'swapper-preview',
      route: 'ColorSwapper',
      params,
      steps: [selectRadio(/^Midnight/), pressButton('Open the preview')],
    },
    { name: 'swapper-start', route: 'ColorSwapper', params: {} },
    {
      name: 'publish-yarn',
      ...PUBLISH,
      steps: [startDraft, pressButton('Type a yarn')],
    },
    {
      name: 'publish-grams',
      ...PUBLISH,
      steps: [
        startDraft,
        pressButton('Type a yarn'),
        selectRadio('Grams'),
        fillField('Yarn name', 'lark'),
      ],
    },
    {
      name: 'publish-held',
      ...PUBLISH,
      steps: [
        startDraft,
        addTypedYarn,
        addTypedYarn,
        ({ page }) => page.getByRole('switch', { name: /^Yarns held/ }).click(),
        scrollToText('Together they make'),
      ],
    },
    {
      name: 'publish-kind',
      ...PUBLISH,
      steps: [startDraft, pressButton(/^Kind/)],
    },
    {
      name: 'publish-details',
      ...PUBLISH,
      steps: [
        startDraft,
        pressButton(/^More details/),
        scrollToText('Techniques'),
      ],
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
