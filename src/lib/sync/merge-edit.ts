import type { RecordMetadata } from '@/lib/database/record-columns';

function hasValue(record: object, key: string, value: unknown): boolean {
  return JSON.stringify(Reflect.get(record, key)) === JSON.stringify(value);
}

/**
 * Applies the fields in which values differ from original to current, or returns null if there are
 * none. If current has changed one of them too, the result keeps the version of original, so the
 * server reports a conflict.
 */
export function mergeEdit(
  original: RecordMetadata,
  current: RecordMetadata,
  values: object,
): RecordMetadata | null {
  const editedEntries = Object.entries(values).filter(
    ([key, value]) => value !== undefined && !hasValue(original, key, value),
  );
  if (editedEntries.length === 0) return null;
  const hasOverlap = editedEntries.some(
    ([key]) => !hasValue(current, key, Reflect.get(original, key)),
  );
  const { version } = hasOverlap ? original : current;
  return { ...current, ...Object.fromEntries(editedEntries), version };
}
