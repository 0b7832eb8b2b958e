import type { Status } from '@/theme/colors';

export interface ResearchSummary {
  title: string;
  badge?: { label: string; status: Status };
}

export type ResearchKind =
  'scan' | 'price' | 'invoice' | 'warning_light' | 'common_issues' | 'holiday';
