import { Router, urlencoded, type RequestHandler } from 'express';
import { z } from 'zod';
import { MockRingAccount, parseAccountId } from './mock-ring-account.js';
import { MOCK_CLIENT, sendError, type MockRingState } from './mock-ring-state.js';

const clientHeadersSchema = z.object({
  'user-agent': z.string().regex(/^\S+\/\S+$/),
  hardware_id: z.uuid(),
});

const clientSchema = z.object({
  client_id: z.literal(MOCK_CLIENT.id),
  client_secret: z.literal(MOCK_CLIENT.secret),
});

const grantSchema = z.discriminatedUnion('grant_type', [
  z.object({ grant_type: z.literal('authorization_code'), code: z.string() }),
  z.object({
    grant_type: z.literal('refresh_token'),
    refresh_token: z.string().startsWith('refresh.'),
  }),
]);

export const requireClientHeaders: RequestHandler = (request, response, next) => {
  if (!clientHeadersSchema.safeParse(request.headers).success) return sendError(response, 406);
  next();
};

export function createBearerGuard({ accounts, clock }: MockRingState): RequestHandler {
  return (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
    const account = accounts.get(parseAccountId(token));
    if (!account?.isCredentialValid('access', token, clock.now())) return sendError(response, 401);
    response.locals.account = account;
    next();
  };
}

export function createOauthRouter(state: MockRingState): Router {
  return Router().post('/token', urlencoded(), (request, response) => {
    if (!clientSchema.safeParse(request.body).success) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    const { data: grant } = grantSchema.safeParse(request.body);
    if (!grant) return response.status(400).json({ error: 'invalid_request' });
    const account =
      grant.grant_type === 'authorization_code'
        ? redeemCode(state, grant.code)
        : redeemRefreshToken(state, grant.refresh_token);
    if (!account) return response.status(400).json({ error: 'invalid_grant' });
    return response.json(account.issueTokens(state.clock.now()));
  });
}

function redeemCode({ accounts, clock }: MockRingState, code: string): MockRingAccount | undefined {
  const account = accounts.get(parseAccountId(code));
  return account?.isCredentialValid('code', code, clock.now()) ? account : undefined;
}

function redeemRefreshToken(
  { accounts, clock }: MockRingState,
  token: string,
): MockRingAccount | undefined {
  const accountId = parseAccountId(token);
  const account = accounts.get(accountId);
  // The mock forgets its accounts when the development server restarts; the database does not.
  if (!account) {
    const restoredAccount = new MockRingAccount(accountId);
    accounts.set(accountId, restoredAccount);
    return restoredAccount;
  }
  account.refreshCount += 1;
  return account.isCredentialValid('refresh', token, clock.now()) ? account : undefined;
}
