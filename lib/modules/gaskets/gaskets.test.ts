import { FLAT_GASKETS } from '@/lib/data/gaskets';
import { pipeSize } from '@/lib/data/pipe';
import { findFlange } from '@/lib/parts/flange';
import { figuresAt, itemAt } from '@/test/items';
import { breaking, falling, figureColumns, near } from '@/test/rows';
import { gaskets } from './catalog';

const rows = FLAT_GASKETS.rows();
const flangeOf = (row) => findFlange({ ...row, series: row.flange_standard.slice(-1) });

test('a ring sits inside the studs, and a full face matches its flange', () => {
  const fits = (row) => {
    const flange = flangeOf(row);
    if (row.style === 'ring')
      return near(row.od, flange.bolt_circle - flange.bolt_dia) && row.od > (flange.rf_dia ?? 0);
    return (
      row.hole_count === flange.bolt_count &&
      ['od', 'hole_dia', 'bolt_circle'].every((column) => near(row[column], flange[column]))
    );
  };
  expect(breaking(rows, (row) => fits(row) && near(row.id, pipeSize(row.nps).od))).toEqual([]);
});

test('figures grow with size, except in Series A at NPS 38', () => {
  const steps = figureColumns(rows).flatMap((column) =>
    falling(rows, column, (row) => row.flange_standard + row.style + row.class),
  );
  expect(steps).toEqual(['300', '400', '600'].map((pressureClass) => `ring B16.47A ${pressureClass} 38`));
});

test('the series decides the gasket above NPS 24', () => {
  expect(figuresAt('/gaskets?nps=30&class=150&series=A').od).toBe('34.75 in');
  expect(figuresAt('/gaskets?nps=30&class=150&series=B').od).toBe('32.56 in');
  expect(itemAt('/gaskets?nps=40&class=600&series=B')).toBeUndefined();
  expect(gaskets.whyAbsent({ nps: '40', class: '600', series: 'B' })).toMatch('Series A gasket');
  expect(itemAt('/gaskets?nps=6&class=300&type=fullFace')).toBeUndefined();
});
