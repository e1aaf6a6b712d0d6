const { test, expect, byId, press } = require('./app');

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
