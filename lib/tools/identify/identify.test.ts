import { findItem, splitLink } from '@/lib/catalog/links';
import { B16_1, B16_47, B16_5 } from '@/lib/data/flanges';
import { PIPE_WALLS, pipeSize } from '@/lib/data/pipe';
import { VALVES } from '@/lib/data/valves';
import { CATALOGS } from '@/lib/modules/registry';
import { breaking } from '@/test/rows';
import { readClues } from './clues';
import { flangeFinder } from './flange-finder';
import { formFrom, paramsOf, withPart } from './form';
import { identify, whileTyping } from './identify';
import { fitting, match } from './match';
import { pipeFinder } from './pipe-finder';
import { valveFinder } from './valve-finder';

const INCHES = { notation: 'fraction', sizeLabel: 'NPS' };
const METRIC = { notation: 'mm', sizeLabel: 'DN' };

const formOf = (query) => formFrom(Object.fromEntries(new URLSearchParams(query)));
function ask(query, display = INCHES, typed?) {
  const answer = identify(formOf(query), display);
  return typed ? whileTyping(answer, formOf(query), display, typed) : answer;
}
const results = (query, display?) => ask(query, display).results.map((result) => result());
const titles = (query, display?) => results(query, display).map(({ title }) => title);

describe('a flange', () => {
  test('12 bolts and 12-1/2 are 6 in Class 300, told from 400 and from iron', () => {
    const query = 'part=flange&bolts=12&od=12-1/2';
    expect(titles(query)).toEqual(['6" Class 300 flange', '6" Class 400 flange', '6" Class 250 iron flange']);
    expect(results(query)[0]).toEqual({
      title: '6" Class 300 flange',
      figures: '12 studs, 3/4 in · OD 12-1/2 in · Bolt circle 10-5/8 in · 1-3/8 in thick at the rim',
      link: '/flanges?nps=6&class=300&type=WN&ends=RF',
      isUnconfirmed: false,
    });
    expect(ask(query)).toMatchObject({
      verdict: '3 flanges fit',
      notes: [
        'Classes 300, 400 and 250 iron share a drilling. Thickness or stud size tells 300 from 400; face diameter, from 250 iron.',
      ],
      showsDeciders: true,
      caveats: [expect.stringMatching(/^Only ASME .* PN flange/)],
    });
  });

  test.each([
    ['thickness=1-3/8', ['300', '250']],
    ['thickness=1-7/16', ['300', '250']],
    ['thickness=1-5/8', ['400']],
    ['thickness=1-7/8', ['400']],
    ['stud=7/8', ['400']],
    ['stud=3/4&face=8-1/2', ['300']],
    ['face=9-11/16', ['250']],
  ])('%s then settles it', (more, classes) => {
    const found = results(`part=flange&bolts=12&od=12.5&${more}`);
    expect(found.map(({ link }) => splitLink(link).params.class)).toEqual(classes);
  });

  test.each(['3/4', '19', '19 mm'])('in millimeters, a stud of %s is a 3/4', (stud) =>
    expect(titles(`part=flange&bolts=12&od=318&stud=${stud}`, METRIC)).toEqual([
      'DN 150 Class 300 flange',
      'DN 150 Class 250 iron flange',
    ]),
  );

  test('a thickness opens the flange that it is the thickness of', () => {
    expect(results('part=flange&bolts=12&od=12.5&thickness=1-11/16')[0].link).toBe(
      '/flanges?nps=6&class=300&type=WN&ends=RTJ',
    );
    const { od, blind_thickness, bolt_circle } = B16_47.find({ nps: '26', class: '900', series: 'A' });
    expect(
      results(`part=flange&od=${od}&circle=${bolt_circle}&thickness=${blind_thickness}`)[0],
    ).toMatchObject({
      link: '/flanges?nps=26&class=900&type=BL&series=A&ends=RF',
      figures: expect.stringMatching(/thick at the rim, as a blind$/),
    });
  });

  test.each([
    ['bolts=8', 'The bolt circle narrows it down.'],
    ['bolts=8&od=11', 'The bolt circle narrows it down.'],
    ['od=11&bolts=8&circle=9.5', 'a raised face or the marking tells 150 from 125 iron'],
    ['od=8.5&bolts=8&thickness=1.5', 'The marking tells 900 from 1500'],
  ])('%s is told what to do next', (query, advice) =>
    expect(ask(`part=flange&${query}`).notes[0].toLowerCase()).toContain(advice.toLowerCase()),
  );
});

describe('a pipe', () => {
  test('a wrap of 27-1/8 and a wall of 1/2 are 8 in XS and Schedule 80', () => {
    const query = 'part=pipe&wrap=27-1/8&wall=1/2';
    expect(results(query).map(({ link }) => link)).toEqual(
      ['XS', '80', '80S'].map((schedule) => `/pipe?nps=8&schedule=${schedule}`),
    );
    expect(results(query)[0].figures).toBe('Wrap 27-1/8 in · Wall 1/2 in');
    expect(ask(query).notes).toEqual([
      'XS, Schedule 80 and Schedule 80S share a wall at this size: only the marking tells them apart.',
    ]);
  });

  test('with no wall, the everyday schedules lead and the wall is asked for', () => {
    expect(titles('part=pipe&od=60', METRIC).slice(0, 2)).toEqual([
      'DN 50 STD pipe',
      'DN 50 Schedule 40 pipe',
    ]);
    expect(ask('part=pipe&od=2-3/8').notes[0]).toMatch(/^STD, Schedule 40 and .* The wall narrows it down.$/);
    expect(ask('part=pipe&wall=1/2').notes).toEqual(['The OD narrows it down.']);
  });
});

describe('a valve', () => {
  test.each(['15 7/8', '15.875', `1' 3-7/8"`, '403 mm'])('%s with 12 bolts on raised faces', (length) => {
    const found = results(`length=${length}&bolts=12&ends=RF`);
    expect(found[0].link).toBe('/valves?nps=6&class=300&type=gate&ends=RF&pattern=wedge');
    expect(found.map(({ title }) => title)).toContain('6" Class 300 long-pattern ball valve, RF');
    expect(found.filter(({ figures }) => !figures.includes('12 bolts'))).toEqual([]);
  });

  test('one with no length in the data is not ruled out', () => {
    expect(ask('length=24-1/2&bolts=12&od=16&type=globe')).toMatchObject({
      verdict: '1 listed valve fits',
      caveats: [
        expect.stringMatching(/^Some iron straight globe.* could fit too: .* not in this app's data/),
        expect.anything(),
      ],
    });
    expect(ask('length=99&bolts=12&od=16&type=globe').caveats[0]).toMatch('iron straight globe');
    expect(ask('length=16.5&od=12.5&type=gate&ends=RTJ').verdict).toBe('2 valves fit');
  });

  test.each([
    ['length=15.875', 'The OD narrows it down.'],
    ['length=15.875&od=12.5&ends=RF', 'Choose the type to narrow it down.'],
    ['length=17.5&od=12.5&ends=RF&type=globe', 'Read the class marked on the body to tell them apart.'],
    ['length=15.875&od=12.5&ends=RF&type=ball', 'Look at the body’s shape to tell them apart.'],
  ])('%s is told what to do next', (query, advice) => expect(ask(query).notes[0]).toBe(advice));
});

// Each pair is the least and the most that may be read, worked out from the allowances in docs/identify.md.
test.each([
  ['type=gate&ends=RF&od=12.5', 'length', 15.75, 16, '6" Class 300 wedge gate valve, RF'],
  ['type=gate&ends=RF', 'length', 13.8125, 14.1875, '12" Class 150 wedge gate valve, RF'],
  ['type=check&od=19', 'length', 7, 7.25, '12" Class 150 long wafer check valve, RF'],
  ['length=15.875', 'od', 12.375, 12.625, '6" Class 300 wedge gate valve, RF'],
  ['part=flange', 'od', 12.375, 12.625, '6" Class 300 flange'],
  ['part=flange', 'circle', 10.5, 10.75, '6" Class 300 flange'],
  ['part=flange', 'chord', 2.6875, 2.8124, '6" Class 300 flange'],
  ['part=flange', 'stud', 0.71875, 0.78125, '6" Class 300 flange'],
  ['part=flange', 'face', 9.5625, 9.8125, '6" Class 250 iron flange'],
  ['part=flange', 'thickness', 0.96875, 1.125, '6" Class 125 iron flange'],
  ['part=pipe', 'od', 8.5075, 8.77375, '8" XS pipe'],
  ['part=pipe', 'wrap', 26.763, 27.527, '8" XS pipe'],
  ['part=pipe&od=8.625', 'wall', 0.4375, 0.5625, '8" XS pipe'],
  ['part=pipe&od=2.375', 'wall', 0.12275, 0.18525, '2" STD pipe'],
])('%s: %s may read from %d to %d', (query, measure, least, most, title) => {
  const fits = (reading) => titles(`${query}&${measure}=${reading.toFixed(5)}`).includes(title);
  expect([least - 0.003, least, most, most + 0.003].map(fits)).toEqual([false, true, true, false]);
});

describe.each([
  ['1/16', 'in', (inches) => Math.round(inches * 16) / 16],
  ['1 mm', 'mm', (inches) => Math.round(inches * 25.4)],
])('read to %s', (_, unit, read) => {
  function isFound(finder, row, part, lengths, counts = {}) {
    const typed = Object.entries(lengths).map(([measure, inches]) => [measure, String(read(inches))]);
    const form = formFrom({ part, ...counts, ...Object.fromEntries(typed) });
    const { clues, faults } = readClues(form, unit);
    return (
      faults.length === 0 &&
      fitting(
        finder.candidates(form).filter((each) => each.row === row),
        clues,
      ).length === 1
    );
  }

  test('every flange is found from all its figures, with each of its thicknesses', () => {
    const rows = [...B16_5.rows(), ...B16_47.rows(), ...B16_1.rows()];
    const holds = (row) => {
      const { od, bolt_circle, bolt_count, rf_height = 0 } = row;
      const rims = [row.thickness, row.blind_thickness, row.thickness_incl_rf - rf_height].filter(Boolean);
      const drilling = { od, circle: bolt_circle, chord: bolt_circle * Math.sin(Math.PI / bolt_count) };
      return [...rims, ...rims.map((rim) => rim + rf_height), row.lj_thickness]
        .filter(Boolean)
        .every((thickness) =>
          isFound(
            flangeFinder,
            row,
            'flange',
            { ...drilling, thickness, stud: row.bolt_dia },
            { bolts: `${bolt_count}` },
          ),
        );
    };
    expect(breaking(rows, holds)).toEqual([]);
  });

  test('every pipe is found from its wall, with its OD and with its wrap', () => {
    const holds = (row) => {
      const { od } = pipeSize(row.nps);
      return [{ od }, { wrap: Math.PI * od }].every((size) =>
        isFound(pipeFinder, row, 'pipe', { ...size, wall: row.wall }),
      );
    };
    expect(breaking(PIPE_WALLS.rows(), holds)).toEqual([]);
  });
});

test('every valve is found from its own length, among the closest', () => {
  const all = valveFinder.candidates(formOf(''));
  const closest = new Set(
    [...new Set(VALVES.rows().map(({ length }) => length))].filter(Boolean).flatMap((length) => {
      const matches = match(all, { length });
      return matches
        .filter(({ part, off }) => part.valve.length === length && off === matches[0].off)
        .map(({ part }) => part.valve);
    }),
  );
  expect(breaking(VALVES.rows(), (valve) => !valve.length || closest.has(valve))).toEqual([]);
});

test.each(['part=flange&thickness=2', 'part=flange&thickness=6', 'part=pipe&wall=1/2', 'length=22'])(
  'each result of %s is listed once, and links to an item with every parameter',
  (query) => {
    const found = results(query);
    expect(new Set(found.map(({ title }) => title)).size).toBe(found.length);
    expect(found.length).toBeGreaterThan(5);
    for (const { path, params } of found.map(({ link }) => splitLink(link)))
      expect(
        findItem(
          CATALOGS.find(({ id }) => id === path),
          params,
        )?.choice,
      ).toEqual(params);
  },
);

test.each([
  ['part=flange', 'Enter any one measurement', []],
  ['part=pipe', 'Enter the OD, or a wrap', []],
  ['bolts=12', 'Enter the valve’s length', []],
  ['part=flange&od=10&circle=12', 'The bolt circle cannot be larger than the OD', ['circle', 'od']],
  ['part=flange&chord=10&circle=9', 'larger than the bolt circle', ['chord', 'circle']],
  ['part=flange&bolts=7', 'Bolts come in fours', ['bolts']],
  ['part=flange&bolts=1', 'Bolts come in fours', ['bolts']],
  ['part=pipe&od=2.375&wall=1.2', 'thicker than the pipe’s radius', ['wall', 'od']],
  ['part=pipe&wrap=7.5&wall=1.2', 'thicker than the pipe’s radius', ['wall', 'wrap']],
  ['length=long', 'not a number', ['length']],
  ['length=15 7/', 'Measured length: ', ['length']],
  ['length=6&od=1/0', '0 below the line', ['od']],
])('%s says what is wrong', (query, cause, faulty) =>
  expect(ask(query)).toMatchObject({ verdict: expect.stringContaining(cause), faulty, results: [] }),
);

test('no match says how the entry was read', () =>
  expect(ask('length=403', INCHES, 'length')).toMatchObject({
    verdict: 'No valve matches',
    notes: [expect.stringMatching(/^Read as length 403 in. Check the unit/)],
  }));

describe('while typing', () => {
  test.each([
    ['', 'length', '15 7/8'],
    ['', 'length', '15-15/16 inches'],
    ['', 'length', `1' 3-7/8"`],
    ['', 'length', '1 ft 4 in'],
    ['length=15.875', 'bolts', '12 bolts'],
    ['part=flange&od=99', 'bolts', '20'],
    ['part=flange&chord=4-1/16', 'circle', '15-3/4'],
    ['part=flange&chord=5', 'circle', '16'],
    ['part=flange&circle=10-5/8', 'od', '12-1/2'],
    ['part=flange&od=318 mm', 'circle', '270 mm'],
    ['part=pipe&od=1.315', 'wall', '3/16'],
    ['part=pipe&od=2.375', 'wall', '0.154'],
    ['part=pipe&wall=1/2', 'wrap', '27-1/8'],
  ])('%s: no start of %s %s is a fault', (query, measure, text) => {
    const starts = [...text].map((_, index) => text.slice(0, index + 1));
    expect(
      starts.filter((start) => ask(`${query}&${measure}=${start}`, INCHES, measure).faulty.length > 0),
    ).toEqual([]);
  });

  test('the first digits of a figure are not "no match"', () => {
    expect(ask('part=flange&circle=1', INCHES, 'circle').verdict).toBe('Keep typing');
    expect(ask('part=flange&circle=270&od=31', METRIC, 'od').verdict).toBe('Keep typing');
  });

  test.each([
    ['bolts=7', 'bolts'],
    ['bolts=10', 'bolts'],
    ['od=abc', 'od'],
    ['od=1/0', 'od'],
    ['od=12.5&circle=14', 'circle'],
    ['bolts=1&od=1', 'od'],
  ])('%s, which no more typing in %s mends, is a fault at once', (query, typed) =>
    expect(ask(`part=flange&${query}`, INCHES, typed).faulty).not.toEqual([]),
  );
});

test('a pipe’s OD and a flange’s are both kept, through a link too', () => {
  const pipe = { ...withPart(formOf('part=flange&od=12.5&bolts=12'), 'pipe'), od: '8-5/8' };
  const reloaded = formFrom(paramsOf(pipe));
  expect(reloaded).toEqual(pipe);
  expect(withPart(reloaded, 'valve')).toMatchObject({ od: '12.5', bolts: '12' });
  expect(withPart(withPart(reloaded, 'flange'), 'pipe').od).toBe('8-5/8');
});
