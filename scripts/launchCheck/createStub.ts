/** A stub is no promise, and converts to an empty string or an empty list. */
const PROTOCOL_MEMBERS = {
  then: undefined,
  [Symbol.toPrimitive]: () => '',
  [Symbol.iterator]: () => [].values(),
};

/** Returns a value that has `members`. Any other property, a call and `new` each give another stub. */
export function createStub(members: object = {}): object {
  return new Proxy(
    Object.assign(function () {}, members),
    {
      get(target, name) {
        if (Object.hasOwn(PROTOCOL_MEMBERS, name)) return Reflect.get(PROTOCOL_MEMBERS, name);
        if (!(name in target)) Reflect.set(target, name, createStub());
        return Reflect.get(target, name);
      },
      apply: () => createStub(),
      construct: () => createStub(),
    },
  );
}
