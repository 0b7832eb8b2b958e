import type { AuditTemplate } from '@/lib/api/generated';
import type { Locale } from '@/lib/i18n/locale';

const YEAR_DAYS = 365;
const HALF_YEAR_DAYS = 182;

export const TEMPLATE_INTERVAL_DAYS: Record<AuditTemplate, number> = {
  safety_check: YEAR_DAYS,
  licence_check: HALF_YEAR_DAYS,
  driver_instruction: YEAR_DAYS,
  driver_check: 1,
  tyre_change: HALF_YEAR_DAYS,
  charging_cable: YEAR_DAYS,
};

export const AUDIT_TEMPLATES = Object.keys(TEMPLATE_INTERVAL_DAYS) as AuditTemplate[];

/** Takes one item per line. */
export function parseChecklist(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function formatAuditInterval(intervalDays: number, { t }: Locale): string {
  if (intervalDays === YEAR_DAYS) return t('audits.intervals.year');
  if (intervalDays === HALF_YEAR_DAYS) return t('audits.intervals.halfYear');
  return t('audits.intervals.days', { count: intervalDays });
}
