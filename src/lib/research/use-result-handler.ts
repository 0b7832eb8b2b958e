import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ResearchRecord } from '@/lib/api/generated';

/**
 * Calls onResult once per record, when the screen is focused. A notification or a link can open
 * another screen during an analysis, and router.replace would remove that screen.
 */
export function useResultHandler(
  research: ResearchRecord | undefined,
  onResult: (research: ResearchRecord) => void,
): void {
  const isFocused = useIsFocused();
  const handledId = useRef<string>(null);
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (!isFocused || !research || research.id === handledId.current) return;
    handledId.current = research.id;
    handleResult(research);
  }, [isFocused, research]);
}
