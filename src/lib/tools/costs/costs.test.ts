import { compareDrives } from './electric-comparison';
import { evaluateMeasurement, calculateTripCosts } from './energy';
import { calculateFinancing } from './financing';
import { calculateOwnershipCosts } from './ownership-costs';

describe('calculateTripCosts', () => {
  it.each([
    ['petrol', 450, 6.8, 1.799, 5505, 73.1],
    ['diesel', 1000, 5.5, 1.689, 9290, 147.4],
    ['petrol', 15_000, 7.2, 1.859, 200_772, 2581.2],
    ['electric', 300, 18, 0.35, 1890, 0],
  ] as const)(
    'calculates %s for %i km',
    (type, distanceKm, consumption, unitPrice, cents, co2Kg) => {
      const energy = { type, consumption, unitPrice };

      const trip = calculateTripCosts({ distanceKm, energy, isRoundTrip: false, personCount: 1 });

      expect(trip).toMatchObject({ totalCents: cents, co2Kg: expect.closeTo(co2Kg, 1) });
    },
  );

  it('splits a round trip between the passengers', () => {
    const energy = { type: 'petrol', consumption: 6, unitPrice: 2 } as const;

    const trip = calculateTripCosts({ distanceKm: 100, energy, isRoundTrip: true, personCount: 3 });

    expect(trip.centsPerPerson).toBe(800);
  });
});

it('derives consumption and CO2 from one fill-up', () => {
  const fillUp = { energyType: 'petrol', distanceKm: 500, quantity: 36 } as const;

  const result = evaluateMeasurement({ ...fillUp, annualKm: 15_000, ratedConsumption: 6 });

  expect(result).toMatchObject({
    consumption: 7.2,
    co2GramsPerKm: expect.closeTo(172.08),
    annualCo2Kg: 2581.2,
    deviationPercent: expect.closeTo(20),
  });
});

it('spreads depreciation and running costs over months and kilometres', () => {
  const costs = calculateOwnershipCosts({
    priceCents: 2_500_000,
    resaleCents: 1_300_000,
    yearCount: 5,
    annualKm: 10_000,
    energy: { consumption: 6, unitPrice: 2 },
    insuranceCents: 60_000,
    taxCents: 12_000,
    upkeepCents: 48_000,
  });

  expect(costs).toMatchObject({ totalCents: 2_400_000, monthlyCents: 40_000, centsPerKm: 48 });
});

describe('calculateFinancing', () => {
  const loan = {
    priceCents: 1_200_000,
    downPaymentCents: 200_000,
    monthCount: 12,
    balloonCents: 0,
  };

  it('converts the effective annual rate to a monthly one', () => {
    const result = calculateFinancing({ ...loan, effectiveRatePercent: 6 });

    expect(result).toMatchObject({ instalmentCents: 85_993, interestCents: 31_921 });
  });

  it('charges no interest at 0 %', () => {
    const result = calculateFinancing({ ...loan, effectiveRatePercent: 0 });

    expect(result).toMatchObject({ instalmentCents: 83_333, interestCents: 0 });
  });

  it('charges only interest if the balloon payment repays the loan', () => {
    const result = calculateFinancing({
      ...loan,
      effectiveRatePercent: 6,
      balloonCents: 1_000_000,
    });

    expect(result.instalmentCents).toBe(4868);
  });
});

it.each([
  [3_300_000, 'electric', 180_000, 5],
  [3_600_000, 'combustion', 120_000, 10],
  [2_900_000, 'electric', 580_000, null],
])(
  'compares an electric car at %i cents',
  (priceCents, cheaperDrive, savingCents, breakEvenYears) => {
    const comparison = compareDrives({
      annualKm: 10_000,
      yearCount: 8,
      electric: { priceCents, consumption: 20, unitPrice: 0.3, annualFixedCents: 0 },
      combustion: { priceCents: 3_000_000, consumption: 6, unitPrice: 2, annualFixedCents: 0 },
    });

    expect(comparison).toMatchObject({ cheaperDrive, savingCents, breakEvenYears });
  },
);
