import { HttpStatus } from '@nestjs/common';
import type { AppConfig } from '../../config/app-config.js';
import type { RingConfig } from '../../config/ring-config.js';
import { ApiError } from '../../http/api-error.js';

export function requireRingConfig({ ring }: AppConfig): RingConfig {
  if (!ring) {
    throw new ApiError(
      HttpStatus.CONFLICT,
      'camera_not_configured',
      'server has no RING_* settings',
    );
  }
  return ring;
}
