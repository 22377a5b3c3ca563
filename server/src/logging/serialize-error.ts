import { DrizzleQueryError } from 'drizzle-orm';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g;
const PUSH_TOKEN_PATTERN = /Expo(nent)?PushToken\[[^\]]*\]/g;

export interface SerializedError {
  stack: string;
  cause?: SerializedError;
}

/** Keeps only stacks, because the other properties of library errors hold users' data. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { stack: redactText(String(error)) };
  // The message of a DrizzleQueryError lists the query's parameter values.
  const stack = error instanceof DrizzleQueryError ? `Failed query: ${error.query}` : error.stack;
  return {
    stack: redactText(stack ?? error.message),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** SMTP servers and Expo's push service quote the recipient in their refusals. */
export function redactText(text: string): string {
  return text.replace(EMAIL_ADDRESS_PATTERN, '[email]').replace(PUSH_TOKEN_PATTERN, '[push token]');
}
