const { test, expect, byId, figure, title, press, follow, drag, store } = require('./app');

const results = (page) => byId(page, 'search-result');
const box = (page) => page.getByRole('searchbox');
const entry = (nps) => ({ itemKey: `/pipe?nps=${nps}&schedule=STD`, at: `2027-01-0${9 - nps}` });

test('check 2: "2 300 wn" finds the weld neck, and opening it adds it to Recents', async ({ page }) => {
  await page.goto('/');
  await follow(page, /^Search/);
  await expect(box(page)).toBeFocused();
  await page.keyboard.type('2 300 wn');
  await expect(results(page).first()).toHaveAttribute('href', '/flanges?nps=2&class=300&type=WN&ends=RF');
  await expect(page.getByText('Read as: NPS 2 · Class 300 · weld neck')).toBeVisible();
  await results(page).first().click();
  await expect(figure(page, 'od')).toHaveText('6.50 in');
  await page.goBack();
  await expect(box(page)).toHaveValue('2 300 wn');
  await press(page, 'Back');
  await expect(byId(page, 'recents-strip')).toContainText('2" Class 300Weld neck flange');
});

test('check 3: "sch 80 6" finds 6", not 16"', async ({ page }) => {
  await page.goto('/search?q=sch%2080%206');
  await expect(results(page)).toHaveText([/^6" Schedule 80 pipe/]);
});

test('a query survives a reload, marks and all', async ({ page }) => {
  await page.goto('/search');
  await box(page).fill('1½" 300# gate 100% & RTJ');
  await expect(page).toHaveURL(/RTJ/);
  await page.reload();
  await expect(box(page)).toHaveValue('1½" 300# gate 100% & RTJ');
  await expect(results(page).first()).toContainText('1-1/2" Class 300 wedge gate valve, RTJ');
});

test('odd queries get a calm answer', async ({ page }) => {
  await page.goto('/search');
  for (const [query, answer] of [
    ['🔧', "No match — try '6 150 wn' or 'sch 40 2'"],
    ['1/0', 'No match'],
    ['NPS 7', 'NPS 7 is not offered'],
    ['6 '.repeat(5000), 'Too long'],
    ['', 'Type, or paste'],
  ]) {
    await box(page).fill(query);
    await expect(page.getByText(answer)).toBeVisible();
    await expect(results(page)).toHaveCount(0);
  }
});

test('check 9: the calculator, with its memory kept over a restart', async ({ page }) => {
  await page.goto('/calculator');
  for (const key of [
    '3',
    'Feet, ft',
    '4',
    '1/2',
    'Inches, in',
    '+/−',
    '+',
    '5',
    'Feet, ft',
    '0',
    'Inches, in',
    '=',
  ])
    await press(page, key);
  await expect(byId(page, 'calculator-result')).toHaveText(`1' 7-1/2"`);
  await press(page, 'M+');
  await press(page, 'C');
  await page.reload();
  await expect(byId(page, 'calculator-result')).toHaveText('0');
  await press(page, 'MR');
  await expect(byId(page, 'calculator-result')).toHaveText(`1' 7-1/2"`);
});

test('check 10: a favorite survives a restart, and a swipe deletes it', async ({ page }) => {
  await page.goto('/flanges?nps=1-1%2F2&class=300');
  await press(page, 'Add to favorites');
  await page.goto('/favorites');
  await expect(byId(page, 'list-item')).toContainText('1-1/2" Class 300 weld neck flange');
  await drag(page, byId(page, 'list-item'), -140, 0);
  await expect(byId(page, 'list-item')).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('No favorites yet')).toBeVisible();
});

test('a mouse swipe deletes without opening; Clear all can be undone; titles follow DN', async ({ page }) => {
  await store(page, 'recents', [2, 3, 4].map(entry));
  await store(page, 'settings', { unit: 'in', sizeLabel: 'DN', fractionDefault: false });
  await page.goto('/recents');
  const { y } = await byId(page, 'list-item').first().boundingBox();
  await page.mouse.move(280, y + 20);
  await page.mouse.down();
  await page.mouse.move(100, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(byId(page, 'list-item')).toHaveText([/DN 80/, /DN 100/]);
  await press(page, 'Clear all');
  await expect(byId(page, 'list-item')).toHaveCount(0);
  await press(page, 'Undo: put back 2');
  await byId(page, 'list-item').last().click();
  await expect(title(page)).toContainText('DN 100 STD');
});

test('two tabs do not lose each other’s favorites', async ({ page, context }) => {
  const other = await context.newPage();
  await page.goto('/pipe?nps=2');
  await expect(figure(page, 'wall')).toBeVisible();
  await other.goto('/pipe?nps=4');
  await press(other, 'Add to favorites');
  await press(page, 'Add to favorites');
  await other.goto('/favorites');
  await expect(byId(other, 'list-item')).toHaveCount(2);
});

test('a favorite that names no item says so', async ({ page }) => {
  await store(page, 'favorites', [entry(7)]);
  await page.goto('/favorites');
  await byId(page, 'list-item').click();
  await expect(page.getByText('No such item')).toBeVisible();
});

test('5,000 favorites load, and only the rows in view are built', async ({ page }) => {
  await store(
    page,
    'favorites',
    Array.from({ length: 5000 }, (_, index) => entry(index + 1)),
  );
  await page.goto('/favorites');
  await expect(byId(page, 'list-item').first()).toContainText('1" STD pipe');
  await page.mouse.move(180, 300);
  for (let turn = 0; turn < 10; turn++) await page.mouse.wheel(0, 1500);
  await expect(byId(page, 'list-item').first()).not.toBeInViewport();
  expect(await byId(page, 'list-item').count()).toBeLessThan(100);
});
