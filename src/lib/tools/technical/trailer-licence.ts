import { type RateSource, STATUTES_CHECKED_ON } from '../rate-source';

export const TRAILER_LICENCE_SOURCE: RateSource = {
  basisKey: 'tools.trailerLicence.basis',
  checkedOn: STATUTES_CHECKED_ON,
};

export const LICENCE_CLASSES = ['B', 'B96', 'BE', 'C1E'] as const;

export const MAX_CAR_KG = 3500;
export const MAX_COMBINATION_KG = { B: 3500, B96: 4250, C1E: 12_000 };
const MAX_TRAILER_KG = { B: 750, BE: 3500 };

/** Takes permitted gross weights within MAX_CAR_KG and MAX_COMBINATION_KG.C1E. */
export function findLicenceClass(carKg: number, trailerKg: number) {
  const combinationKg = carKg + trailerKg;
  if (trailerKg <= MAX_TRAILER_KG.B || combinationKg <= MAX_COMBINATION_KG.B) return 'B';
  if (combinationKg <= MAX_COMBINATION_KG.B96) return 'B96';
  return trailerKg <= MAX_TRAILER_KG.BE ? 'BE' : 'C1E';
}
