const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_64_BITS = 1;

/**
 * libheif decodes a truncated file without an error and paints the missing tiles green, so the
 * declared sizes of the top-level boxes are compared with the file's length first.
 */
export function isHeifTruncated(bytes: Buffer): boolean {
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= bytes.length) {
    let boxSize = bytes.readUInt32BE(offset);
    if (boxSize === SIZE_TO_END_OF_FILE) return false;
    if (boxSize === SIZE_IN_64_BITS) {
      if (offset + LARGE_BOX_HEADER_BYTES > bytes.length) return true;
      boxSize = Number(bytes.readBigUInt64BE(offset + BOX_HEADER_BYTES));
    }
    if (boxSize < BOX_HEADER_BYTES) return true;
    offset += boxSize;
  }
  return offset > bytes.length;
}
