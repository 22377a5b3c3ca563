import { HttpStatus, StreamableFile } from '@nestjs/common';
import type { Request, Response } from 'express';
import { finished } from 'node:stream';
import { ApiError } from '../http/api-error.js';
import type { ByteRange } from '../media-storage/media-storage.js';
import type { ArtefactFile } from './artefacts.service.js';

/** What `request.range` returns when no requested range overlaps the file. */
const UNSATISFIABLE_RANGE = -1;

/** Streams the file, or the part of it that the Range header names, as video players require. */
export async function streamFileRange(
  file: ArtefactFile,
  response: Response,
): Promise<StreamableFile> {
  const { contentType, sizeBytes } = file;
  const range = parseRange(response.req, sizeBytes);
  if (range === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(
      HttpStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
      'range_not_satisfiable',
      `Range must overlap bytes 0-${sizeBytes - 1}`,
    );
  }

  const stream = await file.openStream(range);
  // Players abort a request on every seek, and `pipe` would leave the source open.
  finished(response, () => stream.destroy());
  response.set('Accept-Ranges', 'bytes');
  if (!range) return new StreamableFile(stream, { type: contentType, length: sizeBytes });

  response
    .status(HttpStatus.PARTIAL_CONTENT)
    .set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return new StreamableFile(stream, { type: contentType, length: range.end - range.start + 1 });
}

/** RFC 9110 allows ignoring a malformed header, another unit or a request for several ranges. */
function parseRange(
  request: Request,
  sizeBytes: number,
): ByteRange | typeof UNSATISFIABLE_RANGE | undefined {
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) return ranges;
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}
