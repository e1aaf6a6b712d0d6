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

test('an offset is multiplied by 1.414, and the four operators share a column', async ({ page }) => {
  await page.goto('/calculator');
  for (const key of ['1', 'Feet, ft', '×', '1', 'Decimal point', '4', '1', '4', '=']) await press(page, key);
  await expect(byId(page, 'calculator-result')).toHaveText(`1' 4-15/16"`);
  const boxes = await Promise.all(
    [...'÷×−+'].map((name) => page.getByRole('button', { name, exact: true }).boundingBox()),
  );
  expect(new Set(boxes.map(({ x }) => Math.round(x))).size).toBe(1);
});
