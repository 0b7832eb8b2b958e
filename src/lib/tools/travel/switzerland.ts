import { addCalendarDays } from '@/lib/dates/calendar-date';

import { countJourneyDays, getAnnualVignette, type Journey } from './journey';
import type { RateSource } from '../rate-source';

const VIGNETTE_SOURCE: RateSource = {
  basisKey: 'tools.switzerland.vignetteBasis',
  period: { from: '2025-12-01', until: '2028-01-31' },
  tariffYear: '2027',
};

export const TUNNEL_SOURCE: RateSource = {
  basisKey: 'tools.switzerland.tunnelBasis',
  period: { from: '2026-02-01', until: '2026-12-31' },
};

// All amounts in this module are hundredths of a Swiss franc.
export const SWISS_VIGNETTE_CENTS = 4000;
const ST_BERNARD_TARIFF = { singleCents: 3200, returnCents: 5100, returnDayCount: 30 };

interface SwissJourney extends Journey {
  hasTrailer: boolean;
  usesTunnel: boolean;
}

function listVignettes({ outboundDate, returnDate }: Journey) {
  let vignette = getAnnualVignette(outboundDate);
  const vignettes = [vignette];
  while (returnDate !== null && vignette.lastDay < returnDate) {
    vignette = getAnnualVignette(addCalendarDays(vignette.lastDay, 1));
    vignettes.push(vignette);
  }
  return vignettes;
}

function calculateTunnelCents(journey: Journey): number {
  const { singleCents, returnCents, returnDayCount } = ST_BERNARD_TARIFF;
  if (journey.returnDate === null) return singleCents;
  return countJourneyDays(journey) <= returnDayCount ? returnCents : 2 * singleCents;
}

export function calculateSwissTolls(journey: SwissJourney) {
  const vignettes = listVignettes(journey);
  const vignetteCount = vignettes.length * (journey.hasTrailer ? 2 : 1);
  const vignetteCents = vignetteCount * SWISS_VIGNETTE_CENTS;
  const tunnelCents = journey.usesTunnel ? calculateTunnelCents(journey) : 0;
  return {
    vignettes,
    vignetteCount,
    vignetteCents,
    tunnelCents,
    totalCents: vignetteCents + tunnelCents,
    sources: journey.usesTunnel ? [VIGNETTE_SOURCE, TUNNEL_SOURCE] : [VIGNETTE_SOURCE],
  };
}
