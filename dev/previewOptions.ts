import * as v from '@badrap/valita';

import { isSupportedTimeZone } from '@/domain/time/timeZone';
import { createEnumSchema } from '@/services/enumSchema';

import { FAILURE_NAMES } from './fakes/failures';
import { SCENARIO_NAMES } from './scenarios/scenarios';

const optionsSchema = v.object({
  scenario: createEnumSchema(SCENARIO_NAMES).optional(),
  seed: v.string().optional(() => 'preview'),
  now: v
    .string()
    .map((text) => new Date(text))
    .assert((date) => date.toJSON() !== null, 'now must be an ISO date and time')
    .optional(),
  timeZone: v.string().assert(isSupportedTimeZone, 'timeZone must be an IANA name').optional(),
  permission: v.literal('denied').optional(),
  fail: createEnumSchema(FAILURE_NAMES).optional(),
  controls: v.literal('hidden').optional(),
  screenReader: v.literal('off').optional(),
  fontScale: v.string().map(Number).assert(Number.isFinite, 'fontScale must be a number').optional(),
});

export type PreviewOptions = v.Infer<typeof optionsSchema>;

/** Reads the options from the page's query. A phone has none. docs/development.md lists them. */
export function readPreviewOptions(): PreviewOptions {
  // The `+` of a UTC offset would otherwise be decoded as a space.
  const query = new URLSearchParams(globalThis.location?.search.replaceAll('+', '%2B'));
  return optionsSchema.parse(Object.fromEntries(query), { mode: 'strip' });
}
