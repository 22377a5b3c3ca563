import type { Identity } from '../users/users.service.js';

export interface Credentials {
  email?: string;
  code?: string;
}

export abstract class Authenticator {
  /** Throws a 401 `ApiError` when the credentials are missing or wrong. */
  abstract verifyCredentials(credentials: Credentials, clientAddress: string): Promise<Identity>;
}
