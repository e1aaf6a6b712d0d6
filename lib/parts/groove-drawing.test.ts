import { findFlange } from './flange';
import { grooveDetail } from './groove-drawing';

const detailOf = (nps, pressureClass) => grooveDetail(findFlange({ nps, class: pressureClass }));

test('an R45 groove is drawn 0.469 wide and 0.312 deep, with its ring on the 23° sides', () => {
  const { shapes, dimensions } = detailOf('6', '600');
  const outlineOf = (role) => shapes.find((shape) => shape.role === role).outlines[0];
  const [innerLip, innerCorner, , outerLip] = outlineOf('metal');
  const leanFromLip = ([x, y]) => (Math.atan2(x - innerLip[0], -y) * 180) / Math.PI;
  expect(outerLip[0] - innerLip[0]).toBeCloseTo(0.469, 3);
  expect(innerCorner[1]).toBeCloseTo(-0.312, 3);
  expect(leanFromLip(innerCorner)).toBeCloseTo(23);
  expect(leanFromLip(outlineOf('trim').at(-1))).toBeCloseTo(23);
  expect(Math.min(...outlineOf('trim').map(([, y]) => y))).toBeGreaterThan(innerCorner[1]);
  expect(dimensions.map(({ valueId }) => valueId).join(' ')).toBe(
    'ring_number groove_width groove_depth pitch_dia',
  );
});

test('a flange with no groove has no detail', () => {
  expect(detailOf('1/2', '150')).toBeUndefined();
});
