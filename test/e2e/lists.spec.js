const { test, expect, byId, figure, title, press, drag, store } = require('./app');

const entry = (nps) => ({ itemKey: `/pipe?nps=${nps}&schedule=STD`, at: `2027-01-0${9 - nps}` });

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

test('a finger scrolls the list, and no drag but a finished one to the left deletes', async ({ page }) => {
  await store(
    page,
    'favorites',
    Array.from({ length: 30 }, (_, index) => entry(index + 1)),
  );
  await page.goto('/favorites');
  const rows = byId(page, 'list-item');
  await drag(page, rows.nth(1), -50, 0);
  await drag(page, rows.nth(1), 140, 0);
  await drag(page, rows.nth(1), -130, 90);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 280, y: 90 }] });
  for (const x of [240, 180, 100])
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: 90 }] });
  await expect(page.getByText('Delete', { exact: true })).toBeVisible();
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
  const before = await rows.nth(7).boundingBox();
  await drag(page, rows.nth(7), -100, -300);
  expect(before.y - (await rows.nth(7).boundingBox()).y).toBeGreaterThan(250);
  await expect(title(page)).toHaveText('Favorites');
  await expect(page.getByRole('button', { name: /^Undo/ })).toHaveCount(0);
});
