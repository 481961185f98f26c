import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { createMemoryFiles } from '../support/memory-device';
import { loadReleasedPhone, RELEASE } from '../support/release-fixtures';
import { launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

const { ids } = RELEASE;

/** Launches the app offline, so that all it shows comes from what release 1.0.0 stored. */
async function launchReleasedPhone(path) {
  jest.setSystemTime(Date.parse(RELEASE.capturedAt) + 3_600_000);
  const device = { ...createTestDevice(), files: createMemoryFiles() };
  await loadReleasedPhone(device);
  device.connectivity.setOnline(false);
  return launchApp(new MemoryServer(), { device, path });
}

test('the preferences are kept', async () => {
  await launchReleasedPhone('settings');

  expect(await screen.findByRole('radio', { name: 'Meters' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('every draft is listed, and one opens with its notes and photos', async () => {
  const { device } = await launchReleasedPhone('profile');
  await screen.findByText('Rust mitts');
  await screen.findByText('Harbor watch cap');

  await pressControl(/^Bracken shawl/);

  expect(await screen.findByDisplayValue(/One extra repeat/)).toBeOnTheScreen();
  for (const label of ['Photo 1 of 2', 'Photo 2 of 2']) {
    const [photo] = screen
      .getByLabelText(label)
      .findAll(node => node.props.uri);
    expect(device.files.contents.has(photo.props.uri)).toBe(true);
  }
});

test('unsent messages and the composer’s text are kept', async () => {
  await launchReleasedPhone(`messages/${ids.conversation}`);

  expect(await screen.findByDisplayValue('One more thing')).toBeOnTheScreen();
  expect(await screen.findByText(/ordering a pair/)).toBeOnTheScreen();
  expect(screen.getByText('And a cable needle')).toBeOnTheScreen();
});

test('a saved pattern opens with its mark and counters', async () => {
  await launchReleasedPhone('saved');

  await pressControl(/^Ember beanie/);

  expect(
    await screen.findByRole('checkbox', { name: /Knit until 18 cm/ }),
  ).toBeChecked();
  expect(await screen.findByText(/Rows\D+12/)).toBeOnTheScreen();
  expect(screen.getByText(/Decreases\D+3/)).toBeOnTheScreen();
});

test('a tap adds to the counter that was selected, and is felt and announced', async () => {
  const { device } = await launchReleasedPhone('saved');
  await pressControl(/^Ember beanie/);

  await pressControl('Add one to Decreases');

  expect(device.haptics.trigger).toHaveBeenLastCalledWith('impact');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Decreases: 4',
  );
});
