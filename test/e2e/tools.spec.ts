import type { Page } from '@playwright/test';

import { createAccount } from '../support/dev-api';
import {
  captureSharedFile,
  expect,
  fillField,
  openApp,
  pickDate,
  pressButton,
  selectOption,
  test,
} from '../support/playwright';

interface Calculation {
  title: string;
  option?: string;
  fields?: Record<string, string>;
  expectedFigure: string;
}

const CALCULATIONS: Calculation[] = [
  {
    title: 'Fuel costs',
    fields: { Distance: '1000', 'Fuel per 100 km': '5,5', 'Fuel price': '1,689' },
    expectedFigure: 'Cost of the trip: €92.90',
  },
  {
    title: 'Company car',
    option: 'Electric',
    fields: { 'Gross list price': '85900' },
    expectedFigure: 'Benefit per month: €342.40',
  },
  {
    title: 'Consumption',
    fields: { 'Distance driven': '500', 'Filled up': '36' },
    expectedFigure: 'CO₂: 172 g/km',
  },
  { title: 'Cost of ownership', option: 'Electric', expectedFigure: 'Cost per month: €443' },
  {
    title: 'Financing',
    fields: { 'Down payment': '15000', 'Term in months': '12', 'Effective annual rate': '6' },
    expectedFigure: 'Monthly instalment: €859.93',
  },
  {
    title: 'Electric or combustion',
    fields: { 'Distance per year': '10000', 'Fuel per 100 km': '6.65', 'Fuel price': '2' },
    expectedFigure: 'Break-even: 5.0 years',
  },
  {
    title: 'Speeding fine',
    fields: { 'Measured speed': '110' },
    expectedFigure: 'Fine with fees: €591.50',
  },
  {
    title: 'Other offences',
    option: 'Distance',
    fields: { 'Gap to the car ahead': '15' },
    expectedFigure: 'Fine with fees: €188.50',
  },
  {
    title: 'Italy tolls',
    fields: { 'In the mountains': '207', 'On the plain': '107' },
    expectedFigure: 'Estimated toll: €22.60',
  },
  {
    title: 'Tyre sizes',
    fields: { 'New size': '2254517' },
    expectedFigure: 'Change in size: +0.38 %',
  },
  { title: 'Tyre age', fields: { 'DOT code': '2319' }, expectedFigure: 'Age of the tyre: 7 years' },
  {
    title: 'Trailer licence',
    fields: { 'Towing vehicle': '2800', Trailer: '2000' },
    expectedFigure: 'Licence you need: BE',
  },
  {
    title: 'Stopping distance',
    fields: { Speed: '100' },
    expectedFigure: 'Stopping distance: 130.0 m',
  },
];

const CHECKLISTS = [
  { title: 'Test drive', section: /^Outside/ },
  { title: 'Inspection', section: /^Chassis and body/ },
];

// Starting the app takes longer than a test. A tool opens with its starting values each time.
let page: Page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  await page.clock.setSystemTime('2027-01-09T12:00:00+01:00');
  await openApp(page, '/tools', await createAccount());
  await expect(page.getByRole('heading', { name: 'Costs' })).toBeVisible();
  await page.context().setOffline(true);
});

test.afterEach(async () => {
  await pressButton(page, 'Back');
  expect(await page.pageErrors()).toEqual([]);
});

test.afterAll(() => page.close());

async function openTool(title: string) {
  await pressButton(page, new RegExp(`^${title}`));
}

async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
}

async function selectDialogOption(label: string, name: string) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name }).click();
}

async function expectFigure(name: string) {
  await expect(page.getByRole('group', { name, exact: true })).toBeInViewport();
}

test.describe('offline', () => {
  test('calculates the vehicle tax', async () => {
    await openTool('Vehicle tax');

    await selectDialogOption('Type of vehicle', 'Diesel car');
    await pickDate(page, 'First registration (B)', '2015-06-01');
    await fillFields({ 'Displacement (P.1)': '1.995', 'CO₂ emissions (V.7)': '170' });

    await expectFigure('Tax per year: €340');
  });

  test('calculates the commuting allowance', async () => {
    await openTool('Commuting');

    await selectDialogOption('Tax year', '2025');
    await fillField(page, 'One way to work', '30');

    await expectFigure('Allowance per year: €2,156.00');
  });

  test('calculates the Austrian tolls', async () => {
    await openTool('Austria tolls');

    await pickDate(page, 'Outbound', '2026-08-01');
    await pickDate(page, 'Return', '2026-08-10');
    await page.getByRole('checkbox', { name: 'A13 Brenner' }).click();

    await expectFigure('Tolls for the trip: €37.80');
  });

  test('calculates the Swiss tolls', async () => {
    await openTool('Swiss tolls');

    await page.getByRole('switch', { name: 'With a trailer or caravan' }).click();

    await expectFigure('Tolls for the trip: CHF 80');
  });

  for (const { title, option, fields = {}, expectedFigure } of CALCULATIONS) {
    test(`${title} shows "${expectedFigure}"`, async () => {
      await openTool(title);

      if (option) await selectOption(page, option);
      await fillFields(fields);

      await expectFigure(expectedFigure);
    });
  }

  test('shows the speed limits of a country', async () => {
    await openTool('Travel check');

    await selectDialogOption('Country', 'Poland');

    await expect(page.getByRole('img', { name: '140 km/h' })).toBeVisible();
  });

  for (const { title, section } of CHECKLISTS) {
    test(`${title} exports its stored entry`, async () => {
      await openTool(title);
      await pressButton(page, section);
      await page.getByRole('checkbox', { name: 'No rust' }).click();
      await pressButton(page, 'Note on: No rust');
      await fillField(page, 'Note', 'Blister on the left sill');
      await pressButton(page, 'Back');
      await openTool(title);

      const file = await captureSharedFile(page, () => pressButton(page, 'Export PDF'));

      expect(file.content.toString()).toMatch(
        /No rust\nNote: Blister on the left sill<\/td><td[^>]*>✓/,
      );
    });
  }
});
