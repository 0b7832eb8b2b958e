import { type Href, router } from 'expo-router';

import type { ResearchKind, ResearchRecord } from '@/lib/api/generated';

const INPUT_PATHS = {
  scan: '/vehicle-scan',
  price: '/price',
  invoice: '/invoice-check',
  warning_light: '/warning-light',
  common_issues: '/common-issues',
  holiday: '/holiday-check',
} as const;

export function buildAnalysisHref(kind: ResearchKind, vehicleId?: string): Href {
  return { pathname: INPUT_PATHS[kind], params: { vehicleId } };
}

/** Replaces the input screen, so that Back skips it. */
export function openResult(research: ResearchRecord): void {
  router.replace(`/research/${research.id}`);
}
