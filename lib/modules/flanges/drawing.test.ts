import { boundsOf } from '@/lib/drawing/bounds';
import { findFlange } from '@/lib/parts/flange';
import { flangeFace, flangeSection } from './drawing';

const metalOf = ({ shapes }) => boundsOf(shapes.filter(({ role }) => role === 'metal'));
const idsOf = ({ dimensions }) => dimensions.map(({ valueId }) => valueId);

test('a flat-faced steel flange is its tabulated outline with no raised face', () => {
  const flange = findFlange({ nps: '6', class: '150' });
  const section = flangeSection(flange, 'WN', 'FF');
  expect(metalOf(section)).toMatchObject({ y: 0, width: 11, height: 3.44 });
  expect(idsOf(section)).not.toContain('rf_dia');
  const faceRadii = (facing) =>
    flangeFace(flange, 'WN', facing).shapes.flatMap(({ outlines }) => outlines.map(({ radius }) => radius));
  expect(faceRadii('RF')).toContain(4.25);
  expect(faceRadii('FF')).not.toContain(4.25);
});

test.each(['WN', 'BL'])('a 48 in %s flange is broken to fill its sheet, its OD still rim to rim', (type) => {
  const section = flangeSection(findFlange({ nps: '48', class: '150' }), type, 'RF');
  const { x, width, height } = metalOf(section);
  const { from, to } = section.dimensions.find(({ valueId }) => valueId === 'od');
  expect(width / height).toBeLessThan(5);
  expect([from[0], to[0]]).toEqual([x, x + width]);
  expect(section.toScale).toBe(false);
});
