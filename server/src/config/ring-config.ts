import { z } from 'zod';
import { parseSettings, type Environment } from './parse-settings.js';

const ringSettingsSchema = z.object({ RING_CLIENT_ID: z.string() });

export interface RingConfig {
  clientId: string;
}

export function parseRingConfig(environment: Environment): RingConfig | null {
  if (!environment.RING_CLIENT_ID) return null;
  return { clientId: parseSettings(ringSettingsSchema, environment).RING_CLIENT_ID };
}
