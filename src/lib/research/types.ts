import type { Status } from '@/theme/colors';

export interface ResearchSummary {
  title: string;
  badge?: { label: string; status: Status };
}
