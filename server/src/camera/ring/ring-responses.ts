import { z } from 'zod';

const FALLBACK_DEVICE_NAME = 'Ring camera';

/** Printable ASCII, so that the value is safe in a header and in PostgreSQL. */
export const ringIdentifierSchema = z.string().regex(/^[!-~]+$/);

export const tokenResponseSchema = z.object({
  access_token: ringIdentifierSchema,
  refresh_token: ringIdentifierSchema,
  expires_in: z.number().positive(),
});

export const invalidClientResponseSchema = z.object({ error: z.literal('invalid_client') });

export const userResponseSchema = z.object({ data: z.object({ id: ringIdentifierSchema }) });

const resourceIdentifierSchema = z.object({ type: z.string(), id: z.string() });
const relationshipSchema = z.object({ data: resourceIdentifierSchema.nullish() }).nullish();

/** The attributes read from the three included types; each type has only its own. */
const includedAttributesSchema = z.object({
  online: z.boolean().nullish(),
  video: z.object({}).nullish(),
  components: z.object({ items: z.array(z.unknown()).nullish() }).nullish(),
  e2e_encryption: z.object({ enabled: z.boolean().nullish() }).nullish(),
});

export const deviceListResponseSchema = z.object({
  data: z.array(
    z.object({
      id: ringIdentifierSchema,
      attributes: z.object({ name: z.string().nullish() }),
      relationships: z
        .object({
          status: relationshipSchema,
          capabilities: relationshipSchema,
          configurations: relationshipSchema,
        })
        .default({}),
    }),
  ),
  included: z
    .array(resourceIdentifierSchema.extend({ attributes: includedAttributesSchema.default({}) }))
    .default([]),
});

type DeviceListResponse = z.infer<typeof deviceListResponseSchema>;

export interface RingCamera {
  id: string;
  name: string;
  isOnline: boolean;
  isEncrypted: boolean;
  isMultiLens: boolean;
}

/** Ring has no device type field: a camera is a device with a video capability. */
export function extractCameras({ data, included }: DeviceListResponse): RingCamera[] {
  return data.flatMap(({ id, attributes, relationships }) => {
    const { video, components } = findAttributes(included, relationships.capabilities);
    if (!video) return [];
    const status = findAttributes(included, relationships.status);
    const configuration = findAttributes(included, relationships.configurations);
    return {
      id,
      name: attributes.name?.replaceAll('\0', '').trim() || FALLBACK_DEVICE_NAME,
      isOnline: status.online ?? true,
      isEncrypted: configuration.e2e_encryption?.enabled ?? false,
      isMultiLens: (components?.items?.length ?? 0) > 1,
    };
  });
}

function findAttributes(
  included: DeviceListResponse['included'],
  relationship: z.infer<typeof relationshipSchema>,
): z.infer<typeof includedAttributesSchema> {
  const target = relationship?.data;
  return (
    included.find(({ type, id }) => type === target?.type && id === target.id)?.attributes ?? {}
  );
}
