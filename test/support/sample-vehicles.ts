import { addMonths } from 'date-fns/addMonths';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { toCalendarDate } from '@/lib/dates/calendar-date';

function getMonthEnd(monthOffset: number) {
  return toCalendarDate(lastDayOfMonth(addMonths(new Date(), monthOffset)));
}

const insuranceDue = toCalendarDate(startOfMonth(addMonths(new Date(), 3)));

/** Values for seedVehicle, with due dates relative to today. */
export const SAMPLE_VEHICLES = [
  {
    nickname: 'Daily',
    make: 'VW',
    model: 'Golf',
    engine: '1.4 TSI',
    year: 2017,
    hsn: '0603',
    tsn: 'BVM',
    plate: 'M RS 417',
    mileageKm: 84_200,
    inspectionDue: getMonthEnd(0),
    insuranceDue,
    fuelType: 'petrol',
    powerKw: 92,
    bodyType: 'hatchback',
    paintColor: 'blue',
  },
  {
    nickname: 'Family',
    make: 'Škoda',
    model: 'Octavia Combi',
    year: 2020,
    plate: 'M KL 2081',
    mileageKm: 61_450,
    inspectionDue: getMonthEnd(18),
    insuranceDue,
    bodyType: 'estate',
    paintColor: 'green',
  },
  {
    nickname: 'Sunday',
    make: 'Audi',
    model: 'TT 2.0 TFSI',
    year: 2012,
    plate: 'STA T 88',
    mileageKm: 112_900,
    inspectionDue: getMonthEnd(-1),
    bodyType: 'coupe',
    paintColor: 'red',
  },
  {
    nickname: 'Camper',
    make: 'VW',
    model: 'T6 Multivan',
    year: 2019,
    plate: 'M BU 600',
    mileageKm: 97_310,
    inspectionDue: getMonthEnd(16),
    bodyType: 'van',
    paintColor: 'yellow',
  },
] as const;
