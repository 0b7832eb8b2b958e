import type { DiaryCategory } from '@/lib/api/generated';

/** The series of the cost chart, from the bottom of a bar to its top. */
export const COST_GROUPS = ['fuel', 'workshop', 'other'] as const;
export type CostGroup = (typeof COST_GROUPS)[number];

export const CATEGORY_GROUPS: Record<DiaryCategory, CostGroup> = {
  fuel: 'fuel',
  service: 'workshop',
  repair: 'workshop',
  tyres: 'workshop',
  inspection: 'workshop',
  insurance: 'other',
  tax: 'other',
  purchase: 'other',
  other: 'other',
};

export const DIARY_CATEGORIES = Object.keys(CATEGORY_GROUPS) as DiaryCategory[];
