import * as v from '@badrap/valita';

/** Returns the schema that accepts each of `values`. */
export function createEnumSchema<const Value extends string | number>(
  values: readonly Value[],
): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}
