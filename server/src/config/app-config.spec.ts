import { expect, it } from 'vitest';
import { parseAppConfig } from './app-config.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/yardlapse',
  SMTP_URL: 'smtps://smtp.example.com',
  MAIL_FROM: 'yardlapse@example.com',
  MEDIA_DIRECTORY: '/srv/media',
};

it('trusts no proxy and has no cameras by default', () => {
  expect(parseAppConfig(REQUIRED_SETTINGS)).toMatchObject({ trustedProxyCount: 0, ring: null });
});

it('treats an empty variable as unset', () => {
  expect(parseAppConfig({ ...REQUIRED_SETTINGS, PORT: '' }).port).toBe(3000);
});

it('prefers a bucket to a directory', () => {
  const config = parseAppConfig({
    ...REQUIRED_SETTINGS,
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  });

  expect(config.storage).toMatchObject({ kind: 's3', bucket: 'media' });
});

it.each([
  [{ SMTP_URL: '', MAIL_FROM: '' }, 'SMTP_URL is required; MAIL_FROM is required'],
  [{ MEDIA_DIRECTORY: '' }, 'MEDIA_DIRECTORY is required unless S3_BUCKET is set'],
  [{ S3_BUCKET: 'media', S3_ACCESS_KEY_ID: 'id' }, 'S3_SECRET_ACCESS_KEY is required'],
  [{ DATABASE_URL: 'mysql://user:secret@localhost' }, 'DATABASE_URL must be a postgres:// URL'],
])('names what is wrong with %j', (settings, expectedIssues) => {
  expect(() => parseAppConfig({ ...REQUIRED_SETTINGS, ...settings })).toThrow(
    `Invalid settings: ${expectedIssues}. See .env.example.`,
  );
});
