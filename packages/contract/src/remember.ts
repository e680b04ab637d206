/** A pure function that remembers its results. Past `most` of them it starts afresh, so memory stays bounded. */
export function remembering<Key, Value>(compute: (key: Key) => Value, most = 4096): (key: Key) => Value {
  const results = new Map<Key, Value>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= most) results.clear();
      results.set(key, (result = compute(key)));
    }
    return result;
  };
}
