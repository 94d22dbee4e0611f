/** Works something out once for each record or list. An edit makes new ones, and never changes them. */
export function remembered<Key extends object, Value extends object | string>(
  workOut: (key: Key) => Value,
): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? workOut(key);
    known.set(key, value);
    return value;
  };
}
