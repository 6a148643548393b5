import { isPlainObject } from '@reduxjs/toolkit';

/** Adds to `stored`, at every depth, the keys of `defaults` that an older release did not store. */
export function fillMissingKeys<Value>(stored: undefined | Value, defaults: Value): Value {
  if (!isPlainObject(stored) || !isPlainObject(defaults)) {
    return stored === undefined ? defaults : stored;
  }
  const filledEntries = Object.entries(defaults).map(([key, defaultValue]): [string, unknown] => [
    key,
    fillMissingKeys<unknown>(stored[key as keyof Value], defaultValue),
  ]);
  return { ...stored, ...Object.fromEntries(filledEntries) };
}
