/** For a lookup that only a programming error can make fail. */
export function requireDefined<Value>(value: Value | undefined, description: string): Value {
  if (value === undefined) throw new Error(`Expected ${description} to be defined`);
  return value;
}
