import fs from 'node:fs';
import * as fc from 'fast-check';
import { CLASSES } from '@/lib/catalog/axes';
import { itemLink } from '@/lib/catalog/links';
import { itemTitle } from '@/lib/catalog/title';
import { PIPE_SIZES } from '@/lib/data/pipe';
import { CATALOGS } from '@/lib/modules/registry';
import samples from '@/test/fixtures/search-queries.json';
import { itemAt } from '@/test/items';
import { createSearch } from './search';
import { FILLER, MARKERS, NOT_SHIPPED, SCHEDULE_WORDS, TERMS } from './terms';

const search = createSearch(CATALOGS);
const forms = fs
  .readFileSync('test/fixtures/search-forms.txt', 'utf8')
  .split('\n')
  .filter((line) => line.includes(' | '))
  .map((line) => line.split(' | '));

test.each(samples)('$query', ({ query, module, schedule, ...expected }) => {
  const [{ catalog, item }] = search(query, 'NPS').hits;
  expect(catalog.id).toBe(module);
  // A fitting's wall is not one of its parameters.
  expect(item.choice).toMatchObject(schedule && module !== 'fittings' ? { ...expected, schedule } : expected);
});

test.each(forms)('%s', (query, link) => {
  const { hits } = search(query.replace('DN: ', ''), query.startsWith('DN: ') ? 'DN' : 'NPS');
  expect(hits[0]?.item.choice).toEqual(link === 'none' ? undefined : itemAt(`/${link}`).choice);
});

test.each(['NPS', 'DN'])('every item is found first by its own %s title', (label) => {
  const missed = CATALOGS.flatMap((catalog) =>
    catalog
      .items()
      .filter((item) => search(itemTitle(catalog, item.choice, label), label).hits[0]?.item !== item)
      .map(({ choice }) => itemTitle(catalog, choice, label)),
  );
  expect(missed.slice(0, 15)).toEqual([]);
});

test('no result has another size or class than the query’s, in any spelling or order', () => {
  const sizes = fc
    .constantFrom(...PIPE_SIZES.rows())
    .chain(({ nps, dn }) =>
      fc
        .constantFrom(`${nps}"`, `${nps}”`, `${nps.replace('-', ' ')} in`, `NPS ${nps}`, `DN${dn}`, `${dn}NB`)
        .map((text) => ({ nps, text })),
    );
  const classes = fc
    .constantFrom(...CLASSES)
    .chain((id) =>
      fc
        .constantFrom(id, `${id}#`, `#${id}`, `CL${id}`, `class ${id}`, `${id} LB`)
        .map((text) => ({ id, text })),
    );
  const words = fc.array(
    fc.constantFrom(...TERMS.flatMap(({ spellings }) => spellings), 'A105', '316L', 'API 600', 'GR B'),
    { maxLength: 3 },
  );
  const queries = fc.tuple(sizes, classes, words).chain(([size, rating, rest]) => {
    const parts = [size.text, rating.text, ...rest];
    return fc
      .tuple(fc.shuffledSubarray(parts, { minLength: parts.length }), fc.constantFrom(' ', ', ', '  '))
      .map(([order, gap]) => ({ size, rating, text: order.join(gap) }));
  });
  let answered = 0;
  fc.assert(
    fc.property(queries, ({ size, rating, text }) => {
      const { hits } = search(text, 'NPS');
      answered += Math.sign(hits.length);
      return hits.every(
        ({ item: { choice } }) => choice.nps === size.nps && (choice.class ?? rating.id) === rating.id,
      );
    }),
    { seed: 5, numRuns: 20_000 },
  );
  expect(answered).toBeGreaterThan(5000);
});

test('any text gets at most 20 distinct results and never throws', () =>
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...'0123 /.-,x"#sdn½') })),
      (text) => {
        const links = search(text, 'NPS').hits.map(({ catalog, item }) => itemLink(catalog, item.choice));
        return links.length <= 20 && new Set(links).size === links.length;
      },
    ),
    { seed: 7, numRuns: 3000 },
  ));

test('it says what it understood, what it ignored and what is not offered', () => {
  expect(search('FLG WN RF CL600 3IN A105', 'NPS').understood).toEqual([
    'NPS 3',
    'Class 600',
    'flange',
    'weld neck',
    'raised face',
  ]);
  expect(search('6 sch 40 elbow', 'DN')).toMatchObject({
    understood: ['DN 150', 'elbow'],
    ignored: ['Schedule 40'],
  });
  expect(search('6x8 red', 'NPS').understood).toEqual(['NPS 8 × NPS 6', 'reducing']);
  expect(search('NPS 7', 'NPS').message).toMatch(/^NPS 7 is not offered/);
  expect(search('6 '.repeat(5000), 'NPS')).toMatchObject({
    hits: [],
    message: expect.stringMatching('Too long'),
  });
  expect(search('', 'NPS')).toEqual({ hits: [], understood: [], ignored: [] });
});

test('a half-typed word keeps everything that it could become', () => {
  const modules = (text) => [...new Set(search(text, 'NPS').hits.map(({ catalog }) => catalog.id))];
  expect(modules('6 150 ga')).toEqual(['valves', 'gaskets']);
  expect(modules('6 150 gas')).toEqual(['gaskets']);
});

test('no spelling has two meanings', () => {
  const lists = [FILLER, ...Object.values(MARKERS), ...Object.values(SCHEDULE_WORDS)];
  const words = [
    ...[...TERMS, ...NOT_SHIPPED].flatMap(({ spellings }) => spellings),
    ...lists.flatMap((list) => list.split(' ')),
  ];
  expect(words.filter((word, index) => words.indexOf(word) !== index)).toEqual([]);
});
