import { useState } from 'react';

interface VersionedRecord {
  id: string;
  version: number;
}

/**
 * Returns the highest version of record that this component has seen. A sync response that was in
 * flight when an analysis finished replaces its result with the pending version until the next sync.
 */
export function useNewestVersion<Item extends VersionedRecord>(record: Item | undefined) {
  const [newestRecord, setNewestRecord] = useState(record);
  const isOutdated =
    record && newestRecord?.id === record.id && record.version < newestRecord.version;
  if (isOutdated) return newestRecord;
  if (record !== newestRecord) setNewestRecord(record);
  return record;
}
