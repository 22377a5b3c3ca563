import { z } from 'zod';

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
const zoneId = z.string();
const photoId = z.string();
const plantId = z.string();
const identificationId = z.string();

/** A stored format: later releases must keep reading it. Add only optional fields and new kinds. */
const requestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('uploadPhoto'),
    zoneId,
    photoId,
    takenAt: z.string(),
    /** `file`: the server reads the file's own EXIF. `none`: `takenAt` is only the import time. */
    dateSource: z.enum(['request', 'file', 'none']),
    width: z.number(),
    height: z.number(),
  }),
  z.object({ kind: z.literal('deletePhoto'), zoneId, photoId }),
  z.object({ kind: z.literal('identifyPlant'), zoneId, photoId, identificationId, box: boxSchema }),
  z.object({
    kind: z.literal('resolveIdentification'),
    zoneId,
    photoId,
    identificationId,
    chosenIndex: z.number().nullable(),
  }),
  z.object({
    kind: z.literal('createPlant'),
    zoneId,
    plantId,
    speciesId: z.string().nullable(),
    commonName: z.string(),
  }),
  z.object({ kind: z.literal('tagPlant'), zoneId, photoId, plantId, box: boxSchema }),
  z.object({ kind: z.literal('scorePlant'), zoneId, photoId, plantId }),
  z.object({
    kind: z.literal('updateCareTask'),
    zoneId,
    plantId,
    taskId: z.string(),
    state: z.enum(['open', 'done', 'skipped']),
    completedAt: z.string(),
  }),
]);

export const storedOperationSchema = z.object({
  sequence: z.number(),
  request: requestSchema,
  /** True once the server may have received the request. */
  wasAttempted: z.boolean(),
  /** Set while the operation is failed. */
  errorCode: z.string().nullable(),
});

export type SyncRequest = z.infer<typeof requestSchema>;
export type RequestKind = SyncRequest['kind'];
export type RequestOfKind<Kind extends RequestKind> = Extract<SyncRequest, { kind: Kind }>;
export type StoredOperation = z.infer<typeof storedOperationSchema>;

/** `done` lasts until the cached lists include the result, so that nothing blinks out of view. */
export type OperationState = 'pending' | 'sending' | 'failed' | 'done';

export interface Operation<Request extends SyncRequest = SyncRequest> extends StoredOperation {
  request: Request;
  state: OperationState;
}

export function filterByKind<Kind extends RequestKind>(
  operations: readonly Operation[],
  kind: Kind,
): Operation<RequestOfKind<Kind>>[] {
  return operations.filter(
    (operation): operation is Operation<RequestOfKind<Kind>> => operation.request.kind === kind,
  );
}

export function concernsPhoto(request: SyncRequest, id: string): boolean {
  return 'photoId' in request && request.photoId === id;
}

export function concernsPlant(request: SyncRequest, id: string): boolean {
  return 'plantId' in request && request.plantId === id;
}

/** Whether `request` needs the record that the earlier `prerequisite` creates. */
export function dependsOn(request: SyncRequest, prerequisite: SyncRequest): boolean {
  switch (prerequisite.kind) {
    case 'uploadPhoto':
      return request.kind !== 'deletePhoto' && concernsPhoto(request, prerequisite.photoId);
    case 'createPlant':
      return concernsPlant(request, prerequisite.plantId);
    default:
      return false;
  }
}
