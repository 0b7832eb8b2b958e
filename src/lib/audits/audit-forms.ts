import { z } from 'zod';

import type { AuditPlanValues, AuditTemplate } from '@/lib/api/generated';
import type { AuditPlan } from '@/lib/database/schema/fleet';
import { getToday } from '@/lib/dates/calendar-date';
import {
  createDateSchema,
  createNumberSchema,
  createPastDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  makeOptional,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { parseChecklist, TEMPLATE_INTERVAL_DAYS } from './templates';

// The server enforces the same limits.
const MAX_CHECKLIST_LENGTH = 40;
const MAX_INTERVAL_DAYS = 3650;

export function createAuditPlanSchema(locale: Locale) {
  const { t } = locale;
  const isWithinLimits = (items: string[]) =>
    items.length <= MAX_CHECKLIST_LENGTH &&
    items.every((item) => item.length <= MAX_SHORT_TEXT_LENGTH);
  const limitError = t('audits.form.checklistLimit', {
    itemCount: MAX_CHECKLIST_LENGTH,
    maxLength: MAX_SHORT_TEXT_LENGTH,
  });
  return z.object({
    title: createRequiredTextSchema(locale),
    vehicleIds: z.array(z.string()).min(1, t('audits.form.vehiclesRequired')),
    intervalDays: createNumberSchema(locale, { min: 1, max: MAX_INTERVAL_DAYS }),
    nextDue: createDateSchema(locale),
    checklist: createRequiredTextSchema(locale, MAX_LONG_TEXT_LENGTH)
      .transform(parseChecklist)
      .refine(isWithinLimits, limitError),
  });
}

export type AuditPlanInput = z.input<ReturnType<typeof createAuditPlanSchema>>;
export type AuditPlanFormValues = z.output<ReturnType<typeof createAuditPlanSchema>>;

export function buildAuditTemplateInput(
  template: AuditTemplate | null,
  vehicleIds: string[],
  { t }: Locale,
): AuditPlanInput {
  return {
    title: template ? t(`audits.templates.${template}.title`) : '',
    vehicleIds,
    intervalDays: template ? String(TEMPLATE_INTERVAL_DAYS[template]) : '',
    nextDue: getToday(),
    checklist: template ? t(`audits.templates.${template}.checklist`) : '',
  };
}

export function buildAuditPlanInput({
  title,
  vehicleId,
  intervalDays,
  nextDue,
  checklist,
}: AuditPlanValues & Pick<AuditPlan, 'vehicleId'>): AuditPlanInput {
  return {
    title,
    vehicleIds: [vehicleId],
    intervalDays: String(intervalDays),
    nextDue,
    checklist: checklist.join('\n'),
  };
}

/** An item's isPassed is null until the inspector has marked it. */
export function createAuditCompletionSchema(locale: Locale) {
  return z.object({
    items: z
      .array(z.object({ label: z.string(), isPassed: z.boolean().nullable() }))
      .refine(
        (items) => items.every(({ isPassed }) => isPassed !== null),
        locale.t('audits.complete.incomplete'),
      )
      .transform((items) =>
        items.map(({ label, isPassed }) => ({ label, isPassed: isPassed === true })),
      ),
    date: createPastDateSchema(locale),
    inspector: makeOptional(createTextSchema(locale)),
    note: createTextSchema(locale, MAX_LONG_TEXT_LENGTH),
  });
}

export type AuditCompletionInput = z.input<ReturnType<typeof createAuditCompletionSchema>>;
export type AuditCompletionValues = z.output<ReturnType<typeof createAuditCompletionSchema>>;
