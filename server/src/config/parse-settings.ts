import type { z } from 'zod';
import { StartupError } from './startup-error.js';

export type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset, as `NAME=` in an env file intends. */
export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}

export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  const result = schema.safeParse(omitEmptyVariables(environment), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new StartupError(`Invalid settings: ${issues.join('; ')}. See .env.example.`);
  }
  return result.data;
}
