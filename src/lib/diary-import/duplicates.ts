import type { EntryContent } from '@/lib/diary/entry-content';

/** Keeps a key within the server's limit of 100 characters. */
const MAX_KEY_NOTE_LENGTH = 60;

type KeyFields = Pick<EntryContent, 'date' | 'category' | 'amountCents' | 'note'>;
export type ExistingEntry = KeyFields & { importKey: string | null };

/**
 * Omits the mileage, which depends on the unit chosen in the preview, and the note of a fill-up,
 * which differs between apps.
 */
export function buildDuplicateKey({ date, category, amountCents, note }: KeyFields): string {
  const noteCharacters = category === 'fuel' ? [] : [...note];
  const noteStart = noteCharacters.slice(0, MAX_KEY_NOTE_LENGTH).join('');
  return [date, noteStart, amountCents].join('|');
}

/** An edited entry is listed under its original key and under its current one. */
function indexByKey(entries: ExistingEntry[]): Map<string, ExistingEntry[]> {
  const entriesByKey = new Map<string, ExistingEntry[]>();
  for (const entry of entries) {
    const currentKey = buildDuplicateKey(entry);
    for (const key of new Set([currentKey, entry.importKey ?? currentKey])) {
      const group = entriesByKey.get(key) ?? [];
      group.push(entry);
      entriesByKey.set(key, group);
    }
  }
  return entriesByKey;
}

/** Each existing entry matches at most one of fileEntries, so identical rows stay separate. */
export function findNewEntries<Entry extends KeyFields>(
  fileEntries: Entry[],
  existingEntries: ExistingEntry[],
): Entry[] {
  if (existingEntries.length === 0) return fileEntries;
  const entriesByKey = indexByKey(existingEntries);
  const matchedEntries = new Set<ExistingEntry>();
  return fileEntries.filter((fileEntry) => {
    const candidates = entriesByKey.get(buildDuplicateKey(fileEntry)) ?? [];
    let match = candidates.pop();
    while (match && matchedEntries.has(match)) match = candidates.pop();
    if (match) matchedEntries.add(match);
    return !match;
  });
}
