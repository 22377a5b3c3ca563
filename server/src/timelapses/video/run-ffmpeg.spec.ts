import type { ChildProcess } from 'node:child_process';
import { subscribe } from 'node:diagnostics_channel';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { runFfmpeg } from './run-ffmpeg.js';

const COPY_OPTIONS = ['-f', 'u8', '-i', 'pipe:0', '-f', 'u8'];
const { signal } = new AbortController();

let latestChild: ChildProcess;
subscribe('child_process', (message) => {
  latestChild = (message as { process: ChildProcess }).process;
});

/** Calls `onRunning` while FFmpeg waits for the rest of its input. */
async function* generateInput(onRunning: () => unknown = () => undefined) {
  yield Buffer.from('first ');
  await onRunning();
  yield Buffer.from('second');
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('runFfmpeg', () => {
  it("returns FFmpeg's output", async () => {
    const output = await runFfmpeg(COPY_OPTIONS, generateInput(), signal);

    expect(output.toString()).toBe('first second');
  });

  it('runs FFmpeg at low priority', async () => {
    const readPriority = vi.fn(() => getPriority(latestChild.pid));

    await runFfmpeg(COPY_OPTIONS, generateInput(readPriority), signal);

    expect(readPriority).toHaveReturnedWith(10);
  });

  it('has no temporary file that a killed server could leave behind', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'yardlapse-test-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    vi.stubEnv('TMPDIR', directory);
    const listFiles = vi.fn(() => readdir(directory));

    await runFfmpeg(COPY_OPTIONS, generateInput(listFiles), signal);

    expect(listFiles).toHaveResolvedWith([]);
  });

  it('kills FFmpeg when the signal aborts', async () => {
    const controller = new AbortController();
    const input = generateInput(() => controller.abort());

    await expect(runFfmpeg(COPY_OPTIONS, input, controller.signal)).rejects.toThrow('aborted');

    await expect.poll(() => latestChild.signalCode, { timeout: 30_000 }).toBe('SIGKILL');
  });

  it('rejects with the cause when the input fails, although FFmpeg succeeds', async () => {
    const cause = new Error('storage read failed');
    const input = generateInput(() => Promise.reject(cause));

    await expect(runFfmpeg(COPY_OPTIONS, input, signal)).rejects.toMatchObject({ cause });
  });

  it("rejects with FFmpeg's message when it fails", async () => {
    const options = [...COPY_OPTIONS, '-codec:a', 'missing'];

    await expect(runFfmpeg(options, generateInput(), signal)).rejects.toThrow(
      "Unknown encoder 'missing'",
    );
  });

  it('rejects when FFmpeg is not installed', async () => {
    vi.stubEnv('PATH', import.meta.dirname);

    await expect(runFfmpeg(COPY_OPTIONS, generateInput(), signal)).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});
