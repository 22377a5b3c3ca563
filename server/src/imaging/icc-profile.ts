const START_OF_IMAGE_BYTES = 2;
const APP2_MARKER = 0xffe2;
/** The signature, then the chunk's number and the chunk count. */
const SINGLE_CHUNK_HEADER = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');

/** sharp cannot assign a profile to raw pixels, but converts from one that a JPEG carries. */
export function embedIccProfile(jpeg: Buffer, iccProfile: Uint8Array): Buffer {
  const segmentHeader = Buffer.alloc(4);
  segmentHeader.writeUInt16BE(APP2_MARKER, 0);
  segmentHeader.writeUInt16BE(2 + SINGLE_CHUNK_HEADER.length + iccProfile.length, 2);
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_BYTES),
    segmentHeader,
    SINGLE_CHUNK_HEADER,
    iccProfile,
    jpeg.subarray(START_OF_IMAGE_BYTES),
  ]);
}
