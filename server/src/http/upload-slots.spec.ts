import { range } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { UploadSlots } from './upload-slots.js';

/** Requests one upload that never ends for each entry of `userIds`. */
async function countStartedUploads(slots: UploadSlots, userIds: string[]) {
  const upload = vi.fn(() => new Promise(() => undefined));
  userIds.forEach((userId) => slots.runUpload(userId, upload));
  await setImmediate();
  return upload.mock.calls.length;
}

it("runs four of one user's uploads at once", async () => {
  expect(await countStartedUploads(new UploadSlots(), Array(100).fill('ann'))).toBe(4);
});

it('runs 32 uploads at once in all', async () => {
  expect(await countStartedUploads(new UploadSlots(), range(100).map(String))).toBe(32);
});

it("starts an upload ahead of another user's waiting ones", async () => {
  const slots = new UploadSlots();
  await countStartedUploads(slots, Array(100).fill('ann'));

  expect(await countStartedUploads(slots, ['bob'])).toBe(1);
});

it('releases the slots of failed uploads', async () => {
  const slots = new UploadSlots();

  await Promise.allSettled(
    range(100).map(() => slots.runUpload('ann', () => Promise.reject(new Error('aborted')))),
  );

  expect(await countStartedUploads(slots, Array(4).fill('ann'))).toBe(4);
});
