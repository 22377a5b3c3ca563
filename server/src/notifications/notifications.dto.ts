import { Expo } from 'expo-server-sdk';
import { z } from 'zod';
import { createTextSchema } from '../http/field-schemas.js';

export const pushRegistrationSchema = z
  .object({
    token: createTextSchema(200).refine(
      (token) => Expo.isExpoPushToken(token),
      'must be an Expo push token',
    ),
  })
  .meta({ id: 'PushRegistration' });

export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
