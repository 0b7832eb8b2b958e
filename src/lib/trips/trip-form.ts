import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Trip } from '@/lib/database/schema/fleet';
import { getToday } from '@/lib/dates/calendar-date';
import {
  createMileageSchema,
  createPastDateSchema,
  createTextSchema,
  makeOptional,
} from '@/lib/forms/field-schemas';
import type { Locale } from '@/lib/i18n/locale';

import { TRIP_PURPOSES } from './totals';

export function createTripSchema(locale: Locale) {
  const { t } = locale;
  const textSchema = makeOptional(createTextSchema(locale));
  return z
    .object({
      purpose: z.enum(TRIP_PURPOSES),
      date: createPastDateSchema(locale),
      startKm: createMileageSchema(locale),
      endKm: createMileageSchema(locale),
      destination: textSchema,
      reason: textSchema,
      partner: textSchema,
      note: textSchema,
      revisionReason: textSchema,
    })
    .refine(({ startKm, endKm }) => endKm >= startKm, {
      path: ['endKm'],
      error: t('trips.form.endBeforeStart'),
    })
    .refine(({ purpose, destination }) => purpose !== 'business' || destination, {
      path: ['destination'],
      error: t('forms.required'),
    })
    .refine(({ purpose, reason }) => purpose !== 'business' || reason, {
      path: ['reason'],
      error: t('forms.required'),
    })
    .transform((values) => ({
      ...values,
      ...(values.purpose !== 'business' && { destination: null, reason: null, partner: null }),
      ...(values.purpose === 'private' && { note: null }),
    }));
}

type TripInput = z.input<ReturnType<typeof createTripSchema>>;
export type TripFormValues = z.output<ReturnType<typeof createTripSchema>>;
export type TripForm = UseFormReturn<TripInput, unknown, TripFormValues>;

export function buildTripInput(trip: Partial<Trip>, { formatNumber }: Locale): TripInput {
  return {
    purpose: trip.purpose ?? 'business',
    date: trip.date ?? getToday(),
    startKm: trip.startKm === undefined ? '' : formatNumber(trip.startKm),
    endKm: trip.endKm === undefined ? '' : formatNumber(trip.endKm),
    destination: trip.destination ?? '',
    reason: trip.reason ?? '',
    partner: trip.partner ?? '',
    note: trip.note ?? '',
    revisionReason: '',
  };
}
