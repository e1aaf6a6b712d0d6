import type { Link } from '@/lib/catalog/routes';
import { capitalized } from '@/lib/units/words';
import { sizePhrase, type SizeLabel } from '@/lib/units/size';
import { collect, MOST_RESULTS, type Hit, type Kinds } from './kinds';
import { ANY_RUN, isDn } from './measures';
import type { Request } from './request';
import type { Reading } from './sizes';
import { flangesTaking } from './tables';
import { RANK, type Term } from './terms';
import { wallChoices, type WallChoice } from './walls';

export type ToolLink = { href: Link; title: string; tool: string };

export type Answer = {
  hits: Hit[];
  tools: ToolLink[];
  /** Near items, offered where there is no result. They are not the part that was asked for. */
  suggestions: Hit[];
  understood: string[];
  /** Understood, but not something that the named part has. */
  ignored: string[];
  /** What the reader should know of the results. */
  notes: string[];
  /** Why there is no result. */
  message?: string;
};

export const NO_ANSWER: Answer = {
  hits: [],
  tools: [],
  suggestions: [],
  understood: [],
  ignored: [],
  notes: [],
};

/** The lines under the search box. */
export const readingOf = ({ understood, ignored }: Answer) =>
  [
    understood.length > 0 && `Read as: ${understood.join(' · ')}`,
    ignored.length > 0 && `Does not apply: ${ignored.join(' · ')}`,
  ]
    .filter(Boolean)
    .join('\n');

const MOST_SUGGESTIONS = 3;
const ANY_WALL: WallChoice[] = [{ words: '', schedules: undefined }];
const EN_DN_65 = 'EN pipe named DN 65 has another OD: 76.1 mm, not 73.0 mm.';

const EN_3D = 'An EN elbow of type 3D is the long-radius elbow here. An ASME 3D elbow has twice that radius.';

const classText = (id: string) => `Class ${id}`;
const sizeWords = (sizes: Reading, label: SizeLabel) =>
  sizes.map(({ nps, typed }) => (nps ? sizePhrase(nps, label) : typed)).join(' × ');

/** One from each list in turn, so that every reading is in view. */
function interleaved(lists: Hit[][]): Hit[] {
  if (lists.length < 2) return lists[0] ?? [];
  const hits: Hit[] = [];
  const seen = new Set<Hit['item']>();
  const unseen = lists.map((list) => list.filter(({ item }) => !seen.has(item) && seen.add(item)));
  for (let place = 0; hits.length < Math.min(seen.size, MOST_RESULTS); place++)
    for (const list of unseen) if (list[place]) hits.push(list[place] as Hit);
  return hits.slice(0, MOST_RESULTS);
}

const eitherNote = (readings: string[]) =>
  `This can be read as ${readings.join(' or ')}. ${readings.length > 2 ? 'All' : 'Both'} are listed.`;

/** Two answers to one line, which differ in its size. */
export const bothOf = (first: Answer, second: Answer): Answer => ({
  ...first,
  hits: interleaved([first.hits, second.hits]),
  notes: [eitherNote([first, second].map(({ understood: [size = ''] }) => size)), ...first.notes],
});

/** Keeps the kinds that have the line's ratings. A rating that the named part does not have is set aside. */
function rated(start: Kinds, { classes, schedules, walls, isNamed, readings }: Request) {
  const hasWall = schedules.length + walls.length > 0;
  const [run, branch] = readings[0] ?? [];
  const kinds = branch && !isNamed && branch.nps !== run?.nps ? (start.having('nps2') ?? start) : start;
  // In "elbow sch 40 150#" the class is the line's, not the fitting's.
  const byWall =
    isNamed &&
    hasWall &&
    classes.every((id) => id.length < 4 || id.endsWith('500')) &&
    kinds.lacking('class');
  const byClass = classes.length > 0 && !byWall ? kinds.having('class') : undefined;
  if (byClass) return { kinds: byClass, usesClass: true, usesWall: false };
  const left = (classes.length > 0 && byWall) || kinds;
  const walled = hasWall ? left.having('schedule') : undefined;
  // Two sizes and a wall, with no part named, may be a reducer as well as an outlet.
  return {
    kinds: branch && !isNamed ? left : (walled ?? left),
    usesClass: false,
    usesWall: walled !== undefined,
  };
}

/** The sizes and classes that a ring fits, less those that the line rules out. */
const ringFilters = ({ ring = '', classes, readings }: Request) =>
  flangesTaking(ring)
    .filter(
      (row) =>
        (classes.length === 0 || classes.includes(row.class)) &&
        (readings.length === 0 || readings.some(([size]) => size?.nps === row.nps)),
    )
    .map(({ nps, class: pressureClass }) => ({ nps, class: pressureClass }));

/** Each reading of the line's sizes and ratings, with the items that it finds. */
function lookUp(start: Kinds, request: Request) {
  const { kinds, usesClass, usesWall } = rated(start, request);
  const found: { sizes: Reading; rating: string; hits: Hit[] }[] = [];
  const classes = usesClass ? request.classes.filter((id, at, all) => all.indexOf(id) === at) : [undefined];
  for (const sizes of request.readings.length > 0 ? request.readings : [[]]) {
    const exists = sizes.length < 3 && sizes.every((size) => size.nps ?? size === ANY_RUN);
    const choices = usesWall ? wallChoices(request.schedules, request.walls, sizes) : ANY_WALL;
    for (const id of classes)
      for (const { words, schedules } of choices.length > 0 ? choices : ANY_WALL) {
        const filter = { nps: sizes[0]?.nps, nps2: sizes[1]?.nps, class: id, schedules };
        const hits = !exists
          ? []
          : request.ring
            ? ringFilters(request).flatMap((each) => collect(kinds, each))
            : collect(kinds, filter);
        found.push({ sizes, rating: id ? classText(id) : words, hits });
      }
  }
  const answers = found.some(({ sizes, hits }) => sizes === found[0]?.sizes && hits.length > 0);
  return { found, answers, kinds, usesClass, usesWall };
}

/** What in the line rules out every item, whatever its size. */
function obstacle(request: Request): string | undefined {
  const { part, otherRatings, unplaced, unrecognized, noun, schedules } = request;
  const [term] = part.lacking;
  if (term) {
    const nouns = part.used.filter((each) => each === noun || each.rank > RANK.pipe);
    const isAdjective = ({ rank }: Term) => Number(rank === RANK.reducer);
    const named =
      term.role === 'noun' ? [term] : [term, ...nouns.sort((a, b) => isAdjective(b) - isAdjective(a))];
    const name = named.map(({ label }) => label).join(' ');
    return `“${capitalized(name)}” is not in this app's data.`;
  }
  if (otherRatings[0] && (schedules.length === 0 || !part.kinds.lacking('class')))
    return `${otherRatings[0]} is not an ASME class, and is not in this app's data.`;
  if (unplaced) return `${unplaced} is not a size or a class in this app's data.`;
  if (unrecognized.length > 0) return `No part was recognized in “${unrecognized.join(' ')}”.`;
}

/** Filters the part's kinds by size and rating, and says what was and was not used. */
export function answerFor(request: Request, label: SizeLabel): Answer {
  const { part, ring } = request;
  let lookup = lookUp(part.kinds, request);
  let terms = part.used;
  const ignored = part.setAside.map((term) => term.label);
  if (!lookup.answers && part.unhinted !== part.kinds) {
    const unhinted = lookUp(part.unhinted, request);
    if (unhinted.answers) {
      lookup = unhinted;
      terms = terms.filter(({ role }) => role !== 'hint');
      ignored.push(...part.used.filter(({ role }) => role === 'hint').map((term) => term.label));
    }
  }
  const { found, answers, usesClass, usesWall } = lookup;
  if (!usesClass) for (const id of request.classes) ignored.push(classText(id));
  if (!usesWall && request.schedules.length > 0)
    ignored.push(...wallChoices(request.schedules, [], []).map(({ words }) => words));

  const offered = answers ? found.filter(({ hits }) => hits.length > 0) : found.slice(0, 1);
  const { sizes = [], rating = '' } = offered[0] ?? {};
  const understood = [sizeWords(sizes, label), rating, ring ?? '', ...terms.map((term) => term.label)].filter(
    Boolean,
  );
  const hits = interleaved(found.map((each) => each.hits));
  const refusal = obstacle(request);
  if (refusal || !answers) {
    const isPartKnown = request.part.lacking.every(({ role }) => role !== 'noun');
    const near =
      hits.length > 0 || !sizes[0]?.nps
        ? hits
        : collect(lookup.kinds, { nps: sizes[0].nps, nps2: sizes[1]?.nps });
    const message = refusal ?? absence(sizes, understood, label);
    return {
      ...NO_ANSWER,
      understood,
      ignored,
      message,
      suggestions: isPartKnown && sizes.length > 0 ? near.slice(0, MOST_SUGGESTIONS) : [],
    };
  }

  const notes: string[] = [];
  if (found.length > 1) {
    const wordsOf = (each: (typeof found)[number]) => `${sizeWords(each.sizes, label)} ${each.rating}`.trim();
    for (const each of found) if (each.hits.length === 0) ignored.push(wordsOf(each));
    if (offered.length > 1) notes.push(eitherNote(offered.map(wordsOf)));
  }
  if (!request.isNamed && terms.length === 0 && !usesWall) notes.push('No part was named.');
  if (sizes[0]?.isByDn && sizes[0].nps === '2-1/2' && hits[0]?.catalog.id === 'pipe') notes.push(EN_DN_65);
  if ((sizes[0]?.isByDn || sizes[0]?.isByOd) && hits[0]?.item.choice.type?.endsWith('_3d')) notes.push(EN_3D);
  return { hits, tools: NO_ANSWER.tools, suggestions: NO_ANSWER.suggestions, understood, ignored, notes };
}

function absence(sizes: Reading, understood: string[], label: SizeLabel): string {
  const missing = sizes.find(({ nps }) => !nps)?.typed;
  const asDn = missing?.replace('NPS ', '') ?? '';
  const advice = label === 'NPS' && isDn(Number(asDn)) ? ` For a metric size, type DN${asDn}.` : '';
  return `${capitalized(missing ?? understood.join(' '))} is not offered, or is not in this app's data.${advice}`;
}
