import type { Page } from '@playwright/test';

import { createAccount } from '../support/dev-api';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  test,
} from '../support/playwright';
import { seedVehicle } from '../support/seed-records';

async function openToolsOffline(page: Page) {
  await page.clock.setSystemTime('2027-01-09T12:00:00+01:00');
  await openApp(page, '/tools', await createAccount());
  await expect(page.getByRole('heading', { name: 'Costs' })).toBeVisible();
  await page.context().setOffline(true);
}

async function openTool(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

/** Runs steps inside one tool, and returns to the grid. */
async function runTool(page: Page, title: string, steps: () => Promise<void>) {
  await test.step(title, async () => {
    await openTool(page, title);
    await steps();
    await pressButton(page, 'Back');
  });
}

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
}

async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

async function chooseDialogOption(page: Page, label: string, name: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await chooseOption(page, name);
}

async function expectFigure(page: Page, name: string) {
  await expect(page.getByRole('group', { name, exact: true })).toBeInViewport();
}

test('the tax tools calculate offline', async ({ page }) => {
  await openToolsOffline(page);

  await runTool(page, 'Vehicle tax', async () => {
    await chooseDialogOption(page, 'Type of vehicle', 'Diesel car');
    await pickDate(page, 'First registration', '2015-06-01');
    await fillFields(page, { Displacement: '1.995', 'CO₂ emissions': '170' });
    await expectFigure(page, 'Tax per year: €340');
  });
  await runTool(page, 'Commuting', async () => {
    await chooseDialogOption(page, 'Tax year', '2025');
    await fillField(page, 'One way to work', '30');
    await expectFigure(page, 'Allowance per year: €2,156.00');
  });
  await runTool(page, 'Company car', async () => {
    await chooseOption(page, 'Electric');
    await fillField(page, 'Gross list price', '85900');
    await expectFigure(page, 'Benefit per month: €342.40');
  });
});

test('the cost tools calculate offline', async ({ page }) => {
  await openToolsOffline(page);

  await runTool(page, 'Fuel costs', async () => {
    await fillFields(page, { Distance: '1000', 'Fuel consumption': '5,5', 'Fuel price': '1,689' });
    await expectFigure(page, 'Cost of the trip: €92.90');
  });
  await runTool(page, 'Consumption', async () => {
    await fillFields(page, { 'Distance driven': '500', 'Filled up': '36' });
    await expectFigure(page, 'CO₂: 172 g/km');
  });
  await runTool(page, 'Cost of ownership', async () => {
    await chooseOption(page, 'Electric');
    await expectFigure(page, 'Cost per month: €443');
  });
  await runTool(page, 'Financing', async () => {
    await fillFields(page, {
      'Down payment': '15000',
      'Term in months': '12',
      'Effective annual rate': '6',
    });
    await expectFigure(page, 'Monthly instalment: €859.93');
  });
  await runTool(page, 'Electric or combustion', async () => {
    await fillFields(page, {
      'Distance per year': '10000',
      'Fuel consumption': '6.65',
      'Fuel price': '2',
    });
    await expectFigure(page, 'Break-even: 5.0 years');
  });
});

test('the fine tools calculate offline', async ({ page }) => {
  await openToolsOffline(page);

  await runTool(page, 'Speeding fine', async () => {
    await fillField(page, 'Measured speed', '110');
    await expectFigure(page, 'Fine with fees: €591.50');
  });
  await runTool(page, 'Other offences', async () => {
    await chooseOption(page, 'Distance');
    await fillField(page, 'Gap to the car ahead', '15');
    await expectFigure(page, 'Fine with fees: €188.50');
  });
});

test('the travel tools calculate offline', async ({ page }) => {
  await openToolsOffline(page);

  await runTool(page, 'Austria tolls', async () => {
    await pickDate(page, 'Outbound', '2026-08-01');
    await pickDate(page, 'Return', '2026-08-10');
    await page.getByRole('checkbox', { name: 'A13 Brenner' }).click();
    await expectFigure(page, 'Tolls for the trip: €37.80');
  });
  await runTool(page, 'Swiss tolls', async () => {
    await page.getByRole('switch', { name: 'With a trailer or caravan' }).click();
    await expectFigure(page, 'Tolls for the trip: CHF 80');
  });
  await runTool(page, 'Italy tolls', async () => {
    await fillFields(page, { 'In the mountains': '207', 'On the plain': '107' });
    await expectFigure(page, 'Estimated toll: €22.60');
    await expect(page.getByText('2026 rates')).toBeVisible();
  });
  await runTool(page, 'Travel check', async () => {
    await chooseDialogOption(page, 'Country', 'Poland');
    await expect(page.getByRole('img', { name: '140 km/h' })).toBeVisible();
  });
});

test('the technical tools calculate offline', async ({ page }) => {
  await openToolsOffline(page);

  await runTool(page, 'Tyre sizes', async () => {
    await fillField(page, 'New size', '2254517');
    await expectFigure(page, 'Change in size: +0.38 %');
  });
  await runTool(page, 'Tyre age', async () => {
    await fillField(page, 'DOT code', '2319');
    await expectFigure(page, 'Age of the tyre: 7 years');
  });
  await runTool(page, 'Trailer licence', async () => {
    await fillFields(page, { 'Towing vehicle': '2800', Trailer: '2000' });
    await expectFigure(page, 'Licence you need: BE');
  });
  await runTool(page, 'Stopping distance', async () => {
    await fillField(page, 'Speed', '100');
    await expectFigure(page, 'Stopping distance: 130.0 m');
  });
});

test('a negative value gives a field message and no result', async ({ page }) => {
  await openApp(page, '/tools/fuel-costs', await createAccount());

  await fillField(page, 'People sharing', '-1');

  await expect(page.getByRole('alert')).toHaveText('Enter a value from 1 to 9.');
  await expectFigure(page, 'Check the marked field: –');
});

for (const title of ['Test drive', 'Inspection']) {
  test(`the checklist "${title}" exports its stored tick and note offline`, async ({ page }) => {
    await openToolsOffline(page);
    await runTool(page, title, async () => {
      await page.getByRole('checkbox', { name: 'No rust' }).click();
      await pressButton(page, 'Note on: No rust');
      await fillField(page, 'Note', 'Blister on the left sill');
    });

    await openTool(page, title);
    const file = await captureSharedFile(page, () => pressButton(page, 'Export PDF'));

    expect(file.content.toString()).toMatch(
      /No rust\nNote: Blister on the left sill<\/td><td[^>]*>✓/,
    );
  });
}

test('the vehicle tax takes drive, year and engine size from a garage vehicle', async ({
  page,
}) => {
  const credentials = await createAccount();
  await seedVehicle(credentials, {
    nickname: 'Family',
    year: 2015,
    fuelType: 'diesel',
    engine: '2.0 TDI',
  });
  await openApp(page, '/tools/vehicle-tax', credentials);

  await chooseOption(page, 'Family');
  await fillField(page, 'CO₂ emissions', '170');

  await expectFigure(page, 'Tax per year: €340');
});
