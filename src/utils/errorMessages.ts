import { getErrorCode, getErrorStatus } from '@/service/AppError';

const TOO_LARGE_MESSAGE = 'This photo is too large to upload.';

const MESSAGE_BY_CODE: Record<string, string | undefined> = {
  network_error: "Can't reach Yardlapse. Check your connection and try again.",
  download_failed: "Couldn't download this. Check your connection and your phone's free space.",
  rate_limited: "That's a lot of tries in a short time. Please wait a while and try again.",
  validation_failed: "Some of these details weren't accepted. Check them and try again.",
  invalid_session: 'Please sign in again.',
  code_incorrect: "That code isn't right. Check the email and try again.",
  code_expired: 'That code has expired. Ask for a new one.',
  mail_unavailable: "We couldn't send the email. Check the address and try again.",

  zone_not_found: "This zone can't be found. It may have been deleted.",
  photo_not_found: 'This photo has been deleted.',
  plant_not_found: 'This plant has been deleted.',
  artefact_not_found: 'This has been deleted.',
  alert_not_found: 'This alert has already ended.',

  payload_too_large: TOO_LARGE_MESSAGE,
  too_many_pixels: TOO_LARGE_MESSAGE,
  http_413: TOO_LARGE_MESSAGE,
  unsupported_image_type: "This file isn't a JPEG or HEIC photo.",
  corrupt_image: 'This photo is damaged or incomplete.',
  capture_failed: "The camera couldn't take the photo. Please try again.",
  file_missing: 'This photo is no longer on your phone.',
  device_storage_full: "Couldn't save the photo. Free up some space on your phone and try again.",
  conversion_failed:
    "Couldn't prepare the photo. It may be damaged, or your phone may be out of space.",

  too_few_frames: 'A timelapse needs at least 2 photos.',
  export_failed: "The video couldn't be made. Please try again.",
  library_denied: 'To save to your library, allow Yardlapse to add photos in Settings.',

  location_denied: 'Location is off for Yardlapse. Allow it in Settings, or type the numbers in.',
  location_unavailable: "Couldn't find your location. Try again outdoors, or type it in.",
  compass_unavailable: "Couldn't read the compass. You can type the direction in.",
  location_at_sea: "This zone's location is out at sea. Check its latitude and longitude.",

  camera_offline: 'The camera is offline. Check its battery and Wi-Fi.',
  camera_encrypted:
    "This camera's video is encrypted, so Ring can't share its pictures with Yardlapse.",
  camera_no_recent_image:
    'Ring has no recent picture from this camera. Walk in front of it, or turn on Snapshot Capture in the Ring app.',
  camera_removed: 'This camera is no longer shared with Yardlapse in the Ring app.',
  camera_not_permitted: "Ring didn't allow this. Check that the camera has a Ring plan.",
  camera_invalid_image: "Ring sent a picture that couldn't be read.",
  camera_unavailable: "Ring isn't answering right now.",
  camera_expired: 'Your Ring connection has expired. Reconnect to keep the daily photos coming.',
  camera_not_connected: 'Connect your Ring account first.',
  camera_not_configured: 'Cameras are not set up on this server.',
  camera_already_linked: 'This camera is already in use for another zone.',
  zone_has_camera: 'That zone already has a camera.',
};

export function describeErrorCode(code: string): string {
  return MESSAGE_BY_CODE[code] ?? 'Something went wrong. Please try again.';
}

export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  const isServerFault = !MESSAGE_BY_CODE[code] && (getErrorStatus(error) ?? 0) >= 500;
  return isServerFault
    ? 'Yardlapse is having trouble right now. Please try again shortly.'
    : describeErrorCode(code);
}
