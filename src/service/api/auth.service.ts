import type { Session, SessionRequest, User, UserChanges } from '@/types/api.generated';
import type { HttpClient } from './HttpClient';

export function createSession(http: HttpClient, request: SessionRequest): Promise<Session> {
  return http.sendRequest('post', '/auth/session', { body: request });
}

export function requestSignInCode(http: HttpClient, email: string): Promise<void> {
  return http.sendRequest('post', '/auth/codes', { body: { email } });
}

export function revokeSession(http: HttpClient): Promise<void> {
  return http.sendRequest('delete', '/auth/session');
}

export function getCurrentUser(http: HttpClient): Promise<User> {
  return http.sendRequest('get', '/me');
}

export function updateCurrentUser(http: HttpClient, changes: UserChanges): Promise<User> {
  return http.sendRequest('patch', '/me', { body: changes });
}

export function deleteCurrentUser(http: HttpClient): Promise<void> {
  return http.sendRequest('delete', '/me');
}

/** Null removes this session's token. */
export function savePushToken(http: HttpClient, token: string | null): Promise<void> {
  if (token === null) return http.sendRequest('delete', '/me/push-token');
  return http.sendRequest('put', '/me/push-token', { body: { token } });
}
