import {
  afterEach,
  beforeEach,
  describe,
  expect,
  jest,
  test,
} from '@jest/globals';
import { act, configure, screen, waitFor } from '@testing-library/react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { throwError } from '../memory-api/state';
import { fillField, launchApp, pressControl } from './support/launch-app';

let server;
let device;
beforeEach(async () => {
  server = new MemoryServer();
  ({ device } = await launchApp(server, {
    session: server.createSession('yarnfox'),
  }));
  await pressControl('Publish a project');
});

async function addPhoto() {
  await pressControl('Add photos');
  await pressControl('Choose from library');
}

function failNextUpload(status, message) {
  return jest
    .spyOn(server.routes, 'POST /media')
    .mockImplementationOnce(() => throwError(status, 'failed', message));
}

test('publishing an empty form names each missing detail', async () => {
  await pressControl('Publish');

  const alerts = await screen.findAllByRole('alert');
  expect(alerts.map(alert => alert.props.children)).toEqual([
    'Add at least one photo',
    'Enter a title',
    'Choose a difficulty',
    'Enter a number',
    'Add at least one yarn',
  ]);
});

test('a size too small for a needle is accepted for a hook', async () => {
  await fillField('Needle size', '1,5');
  await screen.findByText('Enter 2.0–25.0 mm');

  await pressControl('Crochet', 'radio');

  expect(screen.getByLabelText('Hook size')).toHaveDisplayValue('1,5');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('choosing a US size fills in the millimeters', async () => {
  await pressControl('Choose a US or metric size');
  await pressControl('3.75 mm · US 5', 'radio');

  expect(screen.getByLabelText('Needle size')).toHaveDisplayValue('3.75');
});

test('a photo shows its progress until the upload ends', async () => {
  let finishUpload;
  const handleUpload = server.routes['POST /media'];
  server.routes['POST /media'] = context =>
    new Promise(
      resolve => (finishUpload = () => resolve(handleUpload(context))),
    );

  await addPhoto();
  await screen.findByLabelText('Uploading');
  await act(async () => finishUpload());

  await waitFor(() => expect(screen.queryByLabelText('Uploading')).toBeNull());
});

test('an upload that meets a server error is retried', async () => {
  failNextUpload(503, 'Storage is down');

  await addPhoto();

  await waitFor(() => expect(server.state.uploads).toHaveLength(1));
});

test('a refused upload shows the reason and is not retried', async () => {
  const handleUpload = failNextUpload(415, 'This isn’t a photo');

  await addPhoto();

  expect(await screen.findByText('This isn’t a photo')).toBeOnTheScreen();
  expect(handleUpload).toHaveBeenCalledTimes(1);
});

test('a photo added offline uploads on reconnection', async () => {
  await act(() => device.connectivity.setOnline(false));
  await addPhoto();

  await act(() => device.connectivity.setOnline(true));

  await waitFor(() => expect(server.state.uploads).toHaveLength(1));
});

test('a photo that cannot be copied is reported', async () => {
  device.files.copy.mockRejectedValueOnce(new Error('ENOSPC'));

  await addPhoto();

  expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
});

test('undo restores a removed photo', async () => {
  await addPhoto();
  await pressControl('Photo 1 of 1');
  await pressControl('Remove photo');
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();

  await pressControl('Undo');

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('deleting a draft removes its photo files', async () => {
  await addPhoto();
  const [, photoPath] = device.files.copy.mock.lastCall;
  await pressControl('Close');
  await pressControl('Profile', 'tab');

  await pressControl('Delete draft Untitled project');
  await pressControl('Delete');

  expect(device.files.remove).toHaveBeenCalledWith(
    photoPath.slice(0, photoPath.lastIndexOf('/')),
  );
});

test('an empty form offers to continue a draft', async () => {
  await fillField('Title', 'Ember beanie');
  await pressControl('Close');
  await pressControl('Publish a project');

  await pressControl('Drafts');
  await pressControl(/^Ember beanie/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Ember beanie');
});

describe('the yarn sheet', () => {
  beforeEach(async () => {
    // The bottom sheet's mock has no portal, so the sheet renders inside the screen that it hides.
    configure({ defaultIncludeHiddenElements: true });
    await pressControl('Type a yarn');
  });
  afterEach(() => {
    configure({ defaultIncludeHiddenElements: false });
  });

  test('an ambiguous yarn length is refused with its cause', async () => {
    await fillField('Length used', '1.094');

    await pressControl('Add yarn');

    expect(
      await screen.findByText(/Type 1094 without the dot/),
    ).toBeOnTheScreen();
  });

  test('switching the unit keeps the number that was typed', async () => {
    await fillField('Length used', '200');

    await pressControl('Meters', 'radio');

    expect(screen.getByLabelText('Length used')).toHaveDisplayValue('200');
  });

  test('fiber percentages that do not total 100 are refused', async () => {
    await pressControl('75% wool, 25% nylon', 'radio');
    await fillField('Percent of nylon', '20');

    await pressControl('Add yarn');

    expect(screen.getByText('Total 95%')).toBeOnTheScreen();
    expect(
      await screen.findByText('Fiber percentages must total 100'),
    ).toBeOnTheScreen();
  });

  test('a half-typed yarn survives a restart', async () => {
    await fillField('Yarn name', 'Quayside');

    screen.unmount();
    await launchApp(server, { path: 'profile' });
    await pressControl(/^Untitled project/);

    expect(await screen.findByDisplayValue('Quayside')).toBeOnTheScreen();
  });

  test('a yarn typed into the sheet is kept when discarding is declined', async () => {
    await fillField('Yarn name', 'Quayside');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Yarn name')).toHaveDisplayValue('Quayside');
  });
});
