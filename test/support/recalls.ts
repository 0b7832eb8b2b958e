import type { Recall, RecallCheck, RecallSourceStatus } from '@/lib/api/generated';

export const GOLF_RESULT_PATH = '/recalls/result?make=VW&model=Golf&year=2017';

export function buildRecall(overrides: Partial<Recall> = {}): Recall {
  return {
    campaignId: '1001',
    source: 'de',
    date: '2024-03-14',
    component: 'Verminderte Bremsleistung',
    category: 'brakes',
    summary: 'Ein Bremsschlauch kann scheuern und undicht werden.',
    remedy: 'Die Werkstatt ersetzt den Bremsschlauch.',
    models: ['GOLF'],
    match: 'exact',
    doNotDrive: false,
    parkOutside: false,
    ...overrides,
  };
}

export function buildUsRecall(overrides: Partial<Recall> = {}): Recall {
  return buildRecall({
    campaignId: '23V123000',
    source: 'us',
    summary: 'A brake hose can chafe and leak.',
    remedy: 'Dealers will replace the hose.',
    modelYear: 2017,
    ...overrides,
  });
}

export function buildRecallCheck(
  recalls: Recall[],
  kbaStatus: RecallSourceStatus = 'ok',
  nhtsaStatus: RecallSourceStatus = 'ok',
): RecallCheck {
  return {
    recalls,
    sources: [
      { source: 'de', status: kbaStatus, suggestions: [] },
      { source: 'us', status: nhtsaStatus, suggestions: [] },
    ],
    recognizedMake: 'Volkswagen',
    recognizedModel: 'Golf',
    manufacturerUrl: null,
    checkedAt: '2026-06-01T10:00:00Z',
  };
}
