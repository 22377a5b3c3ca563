import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/clock/durations.js';
import { cameraAccounts } from '../../src/database/schema/camera.js';
import { getLinkPage, useCameraTestServer } from '../support/use-camera-test-server.js';

const server = useCameraTestServer({ useEmailSignIn: true });

async function createLinkPage() {
  const claim = await server.ring.enableIntegration(server.url, server.ring.findOrCreateAccount());
  const path = `/camera/ring/link?nonce=${claim.nonce}&time=${claim.time}`;
  const email = `${randomUUID()}@example.com`;
  return {
    email,
    openPage: () => supertest(server.url).get(path),
    submitForm: (fields: object) =>
      supertest(server.url)
        .post(path)
        .type('form')
        .send({ email, ...fields }),
  };
}

async function signInByEmail(email: string) {
  await supertest(server.url).post('/auth/codes').send({ email }).expect(204);
  return server.signIn({ email, code: server.smtpServer.getLatestCode(email) });
}

describe('the link page', () => {
  it('asks for an email address', async () => {
    const { openPage } = await createLinkPage();

    const response = await openPage().expect(200).expect('Content-Type', /html/);

    expect(response.text).toContain('Email address');
  });

  it('forbids scripts, framing and caching', async () => {
    const { openPage } = await createLinkPage();

    const response = await openPage();

    expect(response.headers).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'none'.*frame-ancestors 'none'/,
      ),
      'cache-control': 'no-store',
    });
  });

  it('claims nothing before the confirmation', async () => {
    const { submitForm } = await createLinkPage();

    await submitForm({ step: 'send-code' }).expect(200);

    expect(await server.database.$count(cameraAccounts)).toBe(0);
  });

  it("connects Ring to the app's user, however the address and code are typed", async () => {
    const { email, submitForm } = await createLinkPage();
    const client = await signInByEmail(email);
    const typedEmail = ` ${email.toUpperCase()} `;
    await submitForm({ step: 'send-code', email: typedEmail });
    const typedCode = server.smtpServer.getLatestCode(email).replace(/^.../, '$& ');

    await submitForm({ step: 'confirm', email: typedEmail, code: typedCode }).expect(200);

    expect(await getLinkPage(client)).toMatchObject({ account: { status: 'active' } });
  });

  it('ends with a link back to the app', async () => {
    const { email, submitForm } = await createLinkPage();
    await submitForm({ step: 'send-code' });

    const response = await submitForm({
      step: 'confirm',
      code: server.smtpServer.getLatestCode(email),
    });

    expect(response.text).toMatch(/Ring is connected.*href="yardlapse:\/\/camera"/s);
  });

  it.each(['', 'wrong'])('refuses the code "%s" and claims nothing', async (code) => {
    const { submitForm } = await createLinkPage();
    await submitForm({ step: 'send-code' });

    const response = await submitForm({ step: 'confirm', code });

    expect(response.text).toContain('That code isn’t right.');
    expect(await server.database.$count(cameraAccounts)).toBe(0);
  });

  it('shows an invalid address again, as text', async () => {
    const { submitForm } = await createLinkPage();

    const response = await submitForm({ step: 'send-code', email: '"><b>rose' }).expect(400);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;rose"');
  });

  it.each(['', '?nonce=wrong&time=1811836800000', '?nonce=a&nonce=b&time=1e999'])(
    'says that the link has expired for the query "%s"',
    async (query) => {
      await createLinkPage();

      const response = await supertest(server.url).get(`/camera/ring/link${query}`).expect(400);

      expect(response.text).toContain('This link has expired');
    },
  );

  it('sends no mail for an expired nonce', async () => {
    const { email, submitForm } = await createLinkPage();
    server.clock.advanceTime(11 * MINUTE_MS);

    await submitForm({ step: 'send-code' }).expect(400);

    expect(() => server.smtpServer.getLatestCode(email)).toThrow('no sign-in code was mailed');
  });
});
