import { execFileSync } from 'node:child_process';

export function probeVideo(filePath: string) {
  const output = execFileSync('ffprobe', ['-v', 'error', '-show_streams', '-of', 'json', filePath]);
  const [stream] = JSON.parse(output.toString()).streams;
  return {
    codec: stream.codec_name,
    frameCount: Number(stream.nb_frames),
    durationSeconds: Number(stream.duration),
  };
}
