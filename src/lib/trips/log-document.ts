import type { ShareableDocument, TableBlock } from '@/lib/documents/document';
import type { Locale } from '@/lib/i18n/locale';
import { getModelName, getVehicleName } from '@/lib/vehicles/names';
import type { Vehicle } from '@/lib/vehicles/use-vehicles';

import { getDistanceKm } from './describe-trip';
import { formatGap } from './format-revision';
import { buildHistory, type HistoryContext } from './history';
import {
  groupByDriver,
  groupByMonth,
  sumDistances,
  type TotalGroup,
  TRIP_PURPOSES,
  type DriverTotal,
  type MonthTotal,
} from './totals';
import { getUnassignedAt, type LogEntry } from './trip-log';

interface TripLogContent {
  vehicle: Vehicle;
  /** Oldest first. */
  entries: LogEntry[];
  monthTotals: MonthTotal[];
  driverTotals: DriverTotal[];
  /** False while this device may lack trips. */
  isComplete: boolean;
}

function buildTotalsTable(
  label: string,
  groups: TotalGroup[],
  { t, formatMileage }: Locale,
): TableBlock {
  const distanceLabels = [
    ...TRIP_PURPOSES.map((purpose) => t(`trips.purposes.${purpose}`)),
    t('diary.history.total'),
  ];
  return {
    type: 'table',
    columns: [
      { label, content: 'text' },
      ...distanceLabels.map((text) => ({ label: text, content: 'number' as const })),
    ],
    rows: groups.map((group) => [
      group.label,
      ...TRIP_PURPOSES.map((purpose) => formatMileage(sumDistances(group.totals, purpose))),
      formatMileage(sumDistances(group.totals)),
    ]),
  };
}

function formatRemarks(entry: LogEntry, context: HistoryContext): string {
  const { locale } = context;
  const unassignedAt = getUnassignedAt(entry);
  const lines = [
    ...buildHistory(entry, context).map(({ title, attribution, details }) =>
      [`${title}: ${attribution}`, ...details].join(' · '),
    ),
    entry.gapKm !== 0 && formatGap(entry.gapKm, locale).message,
    unassignedAt && locale.t('fleet.late.message', { date: locale.formatDate(unassignedAt) }),
  ];
  return lines.filter(Boolean).join('\n');
}

function buildTripTable(entries: LogEntry[], context: HistoryContext): TableBlock {
  const { t, formatDate, formatNumber, formatMileage } = context.locale;
  return {
    type: 'table',
    columns: [
      { label: t('trips.fields.date'), content: 'shortText' },
      { label: t('trips.fields.driver'), content: 'text' },
      { label: t('trips.trip'), content: 'text' },
      { label: t('trips.fields.startKm'), content: 'number' },
      { label: t('trips.fields.endKm'), content: 'number' },
      { label: t('trips.fields.distance'), content: 'number' },
    ],
    rows: entries.map(({ trip }) => [
      formatDate(trip.date),
      context.getName(trip.driverId),
      [t(`trips.purposes.${trip.purpose}`), trip.destination, trip.reason, trip.partner, trip.note]
        .filter(Boolean)
        .join(' · '),
      formatNumber(trip.startKm),
      formatNumber(trip.endKm),
      trip.isCancellation ? t('trips.flags.cancelled') : formatMileage(getDistanceKm(trip)),
    ]),
    rowNotes: entries.map((entry) => formatRemarks(entry, context)),
  };
}

export function buildLogDocument(
  { vehicle, entries, monthTotals, driverTotals, isComplete }: TripLogContent,
  context: HistoryContext,
): ShareableDocument {
  const { locale, getName } = context;
  const { t, formatMileage } = locale;
  const figures = TRIP_PURPOSES.map((purpose) => ({
    label: t(`trips.purposes.${purpose}`),
    value: formatMileage(sumDistances(monthTotals, purpose)),
  }));
  const dates = [entries[0], entries.at(-1)].flatMap((entry) =>
    entry ? locale.formatDate(entry.trip.date) : [],
  );
  // A driver's copy lacks the trips of colleagues, so it names the driver.
  const driverName = vehicle.role === 'driver' && getName(context.accountId);
  return {
    title: `${t('trips.title')} ${vehicle.plate ?? getVehicleName(vehicle)}`,
    subtitle: [getModelName(vehicle), dates.join(' – '), driverName].filter(Boolean).join(' · '),
    blocks: [
      ...(isComplete ? [] : [{ type: 'notice' as const, text: t('trips.incompleteLog') }]),
      {
        type: 'figures',
        items: [
          { label: t('diary.history.total'), value: formatMileage(sumDistances(monthTotals)) },
          ...figures,
        ],
      },
      buildTripTable(entries, context),
      { type: 'heading', text: t('trips.totals.byMonth') },
      buildTotalsTable(
        t('trips.totals.month'),
        groupByMonth(monthTotals, locale).reverse(),
        locale,
      ),
      { type: 'heading', text: t('trips.totals.byDriver') },
      buildTotalsTable(t('trips.fields.driver'), groupByDriver(driverTotals, getName), locale),
      { type: 'notice', text: t('trips.disclaimer') },
    ],
  };
}
