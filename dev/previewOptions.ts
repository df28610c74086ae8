import * as v from 'valibot';

import { isSupportedTimeZone } from '@/domain/time/timeZone';

import { FAILURE_NAMES } from './fakes/failures';
import { SCENARIO_NAMES } from './scenarios/scenarios';

const optionsSchema = v.object({
  scenario: v.optional(v.picklist(SCENARIO_NAMES, `scenario must be one of ${SCENARIO_NAMES.join(', ')}`)),
  seed: v.optional(v.string(), 'preview'),
  now: v.optional(v.pipe(v.string(), v.toDate('now must be an ISO date and time'))),
  timeZone: v.optional(v.pipe(v.string(), v.check(isSupportedTimeZone, 'timeZone must be an IANA name'))),
  permission: v.optional(v.literal('denied', 'permission must be denied')),
  fail: v.optional(v.picklist(FAILURE_NAMES, `fail must be one of ${FAILURE_NAMES.join(', ')}`)),
  controls: v.optional(v.literal('hidden', 'controls must be hidden')),
  screenReader: v.optional(v.literal('off', 'screenReader must be off')),
  fontScale: v.optional(v.pipe(v.string(), v.toNumber('fontScale must be a number'))),
});

export type PreviewOptions = v.InferOutput<typeof optionsSchema>;

/** Reads the options from the page's query. A phone has none. docs/development.md lists them. */
export function readPreviewOptions(): PreviewOptions {
  // The `+` of a UTC offset would otherwise be decoded as a space.
  const query = new URLSearchParams(globalThis.location?.search.replaceAll('+', '%2B'));
  return v.parse(optionsSchema, Object.fromEntries(query));
}
