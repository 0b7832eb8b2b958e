import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { SyncCursor } from '@/lib/api/generated';

/** Must hash the same text as compute_cursor_digest on the server. */
export function computeCursorDigest(cursors: SyncCursor[]): Promise<string> {
  const texts = cursors.map(({ spaceId, role, version }) => `${spaceId}:${role}:${version}`);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, texts.sort().join(','));
}
