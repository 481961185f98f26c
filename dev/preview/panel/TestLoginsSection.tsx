import { useState, type ReactElement } from 'react';
import type { Session } from '@woolgather/domain/users/records';
import { getErrorMessage } from '../../../src/services/errors';
import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/test-logins';
import { panelApi } from './panelApi';

export function TestLoginsSection({
  onSignIn,
}: {
  onSignIn: (session: Session) => void;
}): ReactElement {
  const [error, setError] = useState<unknown>();

  function signIn(username: string): void {
    setError(undefined);
    panelApi
      .request<Session>({
        url: '/auth/login',
        method: 'POST',
        body: { username, password: TEST_PASSWORD },
      })
      .then(onSignIn, setError);
  }

  return (
    <section>
      <h2>Test logins</h2>
      <ul>
        {TEST_LOGINS.map(({ username, description }) => (
          <li key={username}>
            <div>
              <strong>{username}</strong>
              <p>{description}</p>
            </div>
            <button
              aria-label={`Sign in as ${username}`}
              onClick={() => signIn(username)}
            >
              Sign in
            </button>
          </li>
        ))}
      </ul>
      <p>
        Each has the password <strong>{TEST_PASSWORD}</strong>
      </p>
      {error ? <p role="alert">{getErrorMessage(error)}</p> : null}
    </section>
  );
}
