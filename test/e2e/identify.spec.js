const { test, expect, figure, choose, press } = require('./app');

test('15 7/8 with 12 bolts on raised faces offers the 6 in Class 300 gate and ball', async ({ page }) => {
  await page.goto('/valves');
  await press(page, 'Identify a valve with a tape');
  const length = page.getByRole('textbox', { name: 'Measured length' });
  await length.fill('abc');
  await expect(page.getByText(/is not a number/)).toBeVisible();
  await length.fill('403');
  await expect(page.getByText('No valve matches')).toBeVisible();
  await length.fill('15 7/8');
  await page.getByRole('textbox', { name: 'Bolts in one flange' }).fill('12');
  await choose(page, 'Ends', 'RF');
  await expect(page.getByRole('link', { name: '6" Class 300 long-pattern ball valve, RF' })).toBeVisible();
  await page.getByRole('link', { name: '6" Class 300 wedge gate valve, RF' }).click();
  await expect(figure(page, 'length')).toHaveText('15.88 in');
  await press(page, 'Back');
  await expect(length).toHaveValue('15 7/8');
});
