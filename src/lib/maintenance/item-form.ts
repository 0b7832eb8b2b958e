import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { MaintenanceTemplate } from '@/lib/api/generated';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import {
  createDateSchema,
  createMileageSchema,
  createNumberSchema,
  createRequiredTextSchema,
  makeOptional,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { calculateNextDueLimits, hasInterval } from './recurrence';
import { TEMPLATE_NAMES, TEMPLATES } from './templates';

const NO_RECURRENCE = { intervalMonths: null, intervalKm: null, hasFixedSchedule: false };

const draftParamsSchema = z.object({ title: z.string(), dueDate: z.iso.date() }).partial();

export function createItemSchema(locale: Locale) {
  const { t } = locale;
  const singleItemSchema = z.object({
    template: z.enum(TEMPLATE_NAMES).nullable(),
    title: createRequiredTextSchema(locale),
    dueDate: createDateSchema(locale).nullable(),
    dueKm: makeOptional(createMileageSchema(locale)),
    isRecurring: z.literal(false),
    // Hidden unless isRecurring, so their content must not block saving.
    intervalMonths: z.string(),
    intervalKm: z.string(),
    hasFixedSchedule: z.boolean(),
  });
  const recurringItemSchema = singleItemSchema
    .extend({
      isRecurring: z.literal(true),
      intervalMonths: makeOptional(createNumberSchema(locale, { min: 1, max: 240 })),
      intervalKm: makeOptional(createNumberSchema(locale, { min: 100, max: 500_000 })),
    })
    .refine(hasInterval, {
      path: ['intervalMonths'],
      error: t('maintenance.form.intervalRequired'),
    });
  return z
    .discriminatedUnion('isRecurring', [singleItemSchema, recurringItemSchema])
    .refine(({ dueDate, dueKm }) => dueDate !== null || dueKm !== null, {
      path: ['dueKm'],
      error: t('maintenance.form.dueRequired'),
    })
    .transform((input) => {
      const { template, title, dueDate, dueKm } = input;
      const { intervalMonths, intervalKm } = input.isRecurring ? input : NO_RECURRENCE;
      // An item that also recurs by distance is often done early, which restarts both intervals.
      const hasFixedSchedule = input.hasFixedSchedule && !!intervalMonths && !intervalKm;
      return { template, title, dueDate, dueKm, intervalMonths, intervalKm, hasFixedSchedule };
    });
}

type ItemSchema = ReturnType<typeof createItemSchema>;
export type ItemInput = z.input<ItemSchema>;
export type ItemValues = z.output<ItemSchema>;
export type ItemForm = UseFormReturn<ItemInput, unknown, ItemValues>;

/** A deep link can carry any parameters, so invalid ones give an empty draft. */
export function parseItemDraft(params: unknown): Partial<ItemValues> {
  return draftParamsSchema.safeParse(params).data ?? {};
}

export function buildItemInput(values: Partial<ItemValues>, { formatNumber }: Locale): ItemInput {
  const formatOptional = (value: number | null = null) =>
    value === null ? '' : formatNumber(value);
  const isRecurring = hasInterval(values);
  return {
    template: values.template ?? null,
    title: values.title ?? '',
    dueDate: values.dueDate ?? null,
    dueKm: formatOptional(values.dueKm),
    isRecurring,
    intervalMonths: formatOptional(values.intervalMonths),
    intervalKm: formatOptional(values.intervalKm),
    hasFixedSchedule: isRecurring ? !!values.hasFixedSchedule : true,
  };
}

/** The item is due one interval from now; without a known mileage, by date only. */
export function buildTemplateInput(
  template: MaintenanceTemplate,
  { date, mileageKm }: { date: CalendarDate; mileageKm: number | null },
  locale: Locale,
): ItemInput {
  const recurrence = { ...NO_RECURRENCE, ...TEMPLATES[template], dueDate: null };
  const { dueDate, dueKm } = calculateNextDueLimits(recurrence, {
    date,
    mileageKm: mileageKm ?? 0,
  });
  const title = locale.t(`maintenance.templates.${template}`);
  return buildItemInput(
    { ...recurrence, template, title, dueDate, dueKm: mileageKm === null ? null : dueKm },
    locale,
  );
}
