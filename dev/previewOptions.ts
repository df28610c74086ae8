import * as z from 'zod/mini';

import { isSupportedTimeZone } from '@/domain/time/timeZone';

import { FAILURE_NAMES } from './fakes/failures';
import { SCENARIO_NAMES } from './scenarios/scenarios';

const optionsSchema = z.object({
  scenario: z.optional(z.enum(SCENARIO_NAMES, `scenario must be one of ${SCENARIO_NAMES.join(', ')}`)),
  seed: z._default(z.string(), 'preview'),
  now: z.optional(z.coerce.date('now must be an ISO date and time')),
  timeZone: z.optional(z.string().check(z.refine(isSupportedTimeZone, 'timeZone must be an IANA name'))),
  permission: z.optional(z.literal('denied', 'permission must be denied')),
  fail: z.optional(z.enum(FAILURE_NAMES, `fail must be one of ${FAILURE_NAMES.join(', ')}`)),
  controls: z.optional(z.literal('hidden', 'controls must be hidden')),
  screenReader: z.optional(z.literal('off', 'screenReader must be off')),
  fontScale: z.optional(z.coerce.number('fontScale must be a number')),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Reads the options from the page's query. A phone has none. docs/development.md lists them. */
export function readPreviewOptions(): PreviewOptions {
  // The `+` of a UTC offset would otherwise be decoded as a space.
  const query = new URLSearchParams(globalThis.location?.search.replaceAll('+', '%2B'));
  return optionsSchema.parse(Object.fromEntries(query));
}
