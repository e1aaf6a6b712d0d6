import { VALVES } from '@/lib/data/valves';
import { breaking, nameOf } from '@/test/rows';
import { furtherChecks, identify } from './identify';
import { BLANK_FORM, readForm } from './identify-form';

const found = (clues) => identify(clues).map(({ valve }) => nameOf(valve));

test('every valve is found from its own length, among the closest', () => {
  const isClosest = (valve) => {
    const matches = identify({ length: valve.length });
    return matches.some((match) => match.valve === valve && match.off === matches[0].off);
  };
  expect(
    breaking(
      VALVES.rows().filter((valve) => valve.length),
      isClosest,
    ),
  ).toEqual([]);
});

test.each(['15 7/8', '15.875', `1' 3-7/8"`, '403 mm'])('%s with 12 bolts on raised faces', (length) => {
  const { clues } = readForm({ ...BLANK_FORM, length, boltCount: '12', ends: 'RF' }, 'in');
  expect(found(clues)).toEqual(expect.arrayContaining(['gate wedge 300 RF 6', 'ball long 300 RF 6']));
  expect(identify(clues).filter(({ flange }) => flange.bolt_count !== 12)).toEqual([]);
});

test('among equals, the everyday steel valve comes first', () =>
  expect(found({ length: 15.875 })[0]).toBe('gate wedge 300 RF 6'));

test('the window is the tolerance plus 1/16', () => {
  const gate = { type: 'gate', ends: 'RF', flangeOd: 12.5 };
  expect(found({ ...gate, length: 16 })).toContain('gate wedge 300 RF 6');
  expect(found({ ...gate, length: 16.03 })).not.toContain('gate wedge 300 RF 6');
  expect(found({ length: 14.1875, type: 'gate' })).toContain('gate wedge 150 RF 12');
  expect(found({ length: 500 })).toEqual([]);
});

test('the advice names what differs, and nothing when one valve is left', () => {
  const advice = (clues) => furtherChecks(identify(clues), 'decimal');
  expect(advice({ length: 15.875, type: 'gate' })[0]).toMatch(
    /^Count the bolts in one flange: .*12.*no flange/,
  );
  expect(advice({ length: 15.875, ends: 'RF', flangeOd: 12.5 }).join()).toMatch(
    /Look at the body: .*wedge gate.*ball/,
  );
  expect(advice({ length: 17.5, type: 'globe', ends: 'RF', flangeOd: 12.5 })).toEqual([
    'Read the class marked on the body: 250, 300.',
  ]);
  expect(furtherChecks(identify({ length: 15.875 }).slice(0, 1), 'decimal')).toEqual([]);
});

test('each unreadable field names its own fault', () => {
  expect(readForm({ ...BLANK_FORM, length: 'long', boltCount: '10', flangeOd: '1/0' }, 'in')).toEqual({
    errors: {
      length: expect.stringMatching('not a number'),
      boltCount: expect.stringMatching('in fours'),
      flangeOd: expect.stringMatching('0 below the line'),
    },
  });
});
