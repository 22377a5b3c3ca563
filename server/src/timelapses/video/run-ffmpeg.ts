import assert from 'node:assert';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { constants, getPriority, setPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

/**
 * Runs FFmpeg at low priority with `input` on its standard input, and returns the output
 * file's content. `options` are all arguments but the output path.
 */
export async function runFfmpeg(
  options: string[],
  input: AsyncIterable<Buffer>,
  signal: AbortSignal,
): Promise<Buffer> {
  // The MP4 muxer seeks, so the output is a file. It is unlinked while open, and the operating
  // system frees it even when the server is killed.
  const outputPath = path.join(tmpdir(), `yardlapse-export-${randomUUID()}`);
  const outputFile = await open(outputPath, 'wx+', 0o600);
  try {
    await unlink(outputPath);
    await runProcess(options, input, outputFile, signal);
    const { size } = await outputFile.stat();
    const { buffer } = await outputFile.read(Buffer.alloc(size), 0, size, 0);
    return buffer;
  } finally {
    await outputFile.close();
  }
}

async function runProcess(
  options: string[],
  input: AsyncIterable<Buffer>,
  outputFile: FileHandle,
  signal: AbortSignal,
): Promise<void> {
  const child = spawn('ffmpeg', ['-loglevel', 'error', ...options, '-y', '/dev/fd/3'], {
    stdio: ['pipe', 'ignore', 'pipe', outputFile.fd],
    signal,
    killSignal: 'SIGKILL',
  });
  await once(child, 'spawn');
  assert(child.pid && child.stdin && child.stderr);
  // Nice 10 lets requests go first. At nice 19, an export on a busy machine would time out.
  setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

  // A failure of `input` closes the pipe, so the process ends in every case.
  const [[inputResult], errorOutput] = await Promise.all([
    Promise.allSettled([pipeline(input, child.stdin)]),
    text(child.stderr),
    once(child, 'close'),
  ]);
  const inputError: unknown = inputResult.status === 'rejected' ? inputResult.reason : undefined;
  if (inputError !== undefined || child.exitCode !== 0) {
    const status = child.exitCode ?? child.signalCode;
    throw new Error(`encoding failed; ffmpeg exited with ${status}: ${errorOutput}`, {
      cause: inputError,
    });
  }
}
