import type { Authenticator, Credentials } from '../src/auth/authenticator.js';
import type { Identity } from '../src/users/users.service.js';

const TEST_USER_EMAIL = 'gardener@example.com';

/** The test login: accepts any request, as the fixed test user unless it names an address. */
export class TestAuthenticator implements Authenticator {
  verifyCredentials({ email = TEST_USER_EMAIL }: Credentials): Promise<Identity> {
    return Promise.resolve({ authSubject: `test:${email}`, email });
  }
}
