import { expect, jest } from '@jest/globals';
import {
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { App } from '../../../App';
import { createLink } from '../../../src/navigation/links';
import { createAuthenticatedApi } from '../../../src/services/authenticatedApi';
import { ApiError, NETWORK_ERROR_CODE } from '../../../src/services/errors';
import { writeStoredSession } from '../../../src/store/storage/storedSession';
import { MemoryRealtime } from '../../memory-api/memory-realtime';
import { createTestDevice } from './test-device';

/**
 * Renders the whole app on `server`, a `MemoryServer`. `session` signs it in, and `path` is the link that launches it.
 * Storage lasts until the test ends, so `screen.unmount()` followed by another launch is a restart.
 */
export async function launchApp(
  server,
  {
    session,
    path,
    device = createTestDevice(),
    realtime = new MemoryRealtime(),
  } = {},
) {
  // Lets the previous launch finish writing.
  await jest.advanceTimersByTimeAsync(0);
  if (session) {
    await writeStoredSession(device.storage, session);
  }
  if (path) {
    device.incomingLinks.getInitialUrl.mockResolvedValueOnce(createLink(path));
  }
  const api = createAuthenticatedApi(async (request, accessToken) => {
    if (!device.connectivity.isOnline()) {
      throw new ApiError({
        code: NETWORK_ERROR_CODE,
        message: 'The device is offline',
      });
    }
    return server.handleRequest(request, accessToken);
  });

  render(<App api={api} device={device} realtime={realtime} />);
  await waitFor(() => expect(device.splash.hide).toHaveBeenCalled());
  return { device };
}

export async function pressControl(name, role = 'button') {
  // The bottom sheet's mock leaves the screen beneath it accessible, and renders after it.
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls.at(-1));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
