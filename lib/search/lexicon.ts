import { memoize } from '@/lib/memoize';
import { LACKING, NOTHING, RANK, TERMS, type Term } from './terms';

/** Words that say what the number beside them is. */
export const MARKERS = {
  inch: '" in inch inches ins zoll pulg pol',
  nps: 'nps size npd',
  dn: 'dn nb nd nominalbore',
  mm: 'mm',
  od: 'od ø φ outsidediameter outerdiameter',
  class: 'class cl cls clss clase c rating ratings',
  pound: '# lb lbs pound pounds',
  pressure: 'psi psig wog cwp wsp swp bar barg mpa kpa kgcm kgf',
  pn: 'pn',
  table: 'table tbl tab',
  thousand: 'm k',
  schedule: 'sch sched schedule schd schno sked shd sh sc s',
  degree: '° deg degree degrees d',
  ring: 'r rx bx',
  by: 'x to',
  thickness: 'thk thick thickness wt wall wallthickness',
  length: 'lg lng length len l',
  feet: "' ft feet foot",
  finish: 'aarh rms ra',
  /** A standard's or a material's number may follow. */
  issuer: 'ansi asme asa a b f sa type',
  /** The next number is a grade, a quantity or a reference. */
  before:
    'api astm bs iso en din is mr gr grade trim psl qty quantity item pos no sl tp rev tag heat line dwg sheet alloy uns ca',
  /** The last number is a quantity or another measure. */
  after:
    'ea each pc pcs pce piece pieces nos off set sets unit units pair lot jts mtr mtrs meter meters metre metres rm rmt lf cm kg kgs % micron microns',
  /** The last number is the size of an opening in the part. */
  fixture: 'hole drain vent bypass tap tapping',
  /** What follows is another part, which comes with this one or which this one is for. */
  aside: 'with w cw wo without incl including for suit match matching tapped +',
};
export type Marker = keyof typeof MARKERS;

export const SCHEDULE_WORDS: Record<string, string> = {
  STD: 'std standard stdwt stdwall stdweight standardweight standardwall schstd sstd',
  XS: 'xs xh extrastrong extraheavy xstrong xheavy xhvy xstg exhvy exheavy schxs sxs',
  XXS: 'xxs xxh doubleextrastrong doubleextraheavy xxstrong xxheavy xxhvy xxstg dblxs doublexs schxxs sxxs',
};

/** Words that open a tool's page. */
export const PAGES = {
  identify: 'identify',
  chart: 'boltchart studchart',
  ratings: 'pressurerating ptrating',
};
export type Page = keyof typeof PAGES;

const VALVE_TRIM = 'screwed threaded welded union bolted bolt plug rising extended soft metal resilient'
  .split(' ')
  .flatMap((how) => ['bonnet', 'seat', 'cover', 'stem', 'gland', 'disc'].map((what) => how + what));

/** Known to change no dimension. Some are here because they hold, or begin, a word that would. */
export const HARMLESS = [
  ...VALVE_TRIM,
  ...`and as at by i non of on or per the dia diameter nominal material pattern end ends face faced bore
  steel stl carbon stainless cast iron cs ss ms ltcs duplex gal galv galvanized galvanised hdg black bare
  wpb wcb wcc lcb lcc sus aisi nace mss ibr seamless smls erw efw saw lsaw dsaw welded wld
  be pe te bbe pbe tbe toe plain bevel beveled bevelled srl drl random bb flex serrated smooth finish seating report
  boltedcap bolthole boltcircle gasketface gasketsurface wrenchoperated wrenchop gearoperated dualcertified
  dualcert dualgrade redrubber redoxide nonmetallic heavyduty firesafe cavityrelief spiralwelded spiralweld
  insidescrew squarecut squareend mfrstd mfgstd crosssection handwheeloperated
  13cr 9cr mild commercial industrial fabricated painted coated inox monel inconel hastelloy titanium chrome aluminum
  aluminium rubber neoprene epdm nitrile viton ptfe teflon graphite asbestos fiber fibre`.split(/\s+/),
];

/** Whole words that only begin a term, and so are not taken for one that is half typed. */
const ORDINARY = 'flat soft metal single double inner outer center through outside pressure press plate';

/** What a word or phrase means. With no field set, it is harmless. */
export type Meaning = {
  terms?: Term[];
  schedule?: string;
  marker?: Marker;
  page?: Page;
  isHalfTyped?: boolean;
  /** It means nothing here, but may be the name of something else: "flat bar". */
  isOrdinary?: boolean;
};

/** Lists run two terms together: ECCRED, BALLVALVE. Of two-letter terms only these do: WNRF, RFSO, LRELL. */
const JOINERS = new Set(['rf', 'rtj', 'rj', 'ff', 'bw', 'sw', 'lr', 'sr', 'flg']);

/** Shorter words are too often one slip from another. */
const SHORTEST_SLIP = 6;
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

export type Lexicon = ReturnType<typeof createLexicon>;

export function createLexicon() {
  const meanings = new Map<string, Meaning>();
  /** The start of a word or phrase → the terms that it could become. */
  const stems = new Map<string, Term[]>();

  function add(word: string, meaning: Meaning, becomes?: Term) {
    meanings.set(word, meaning);
    for (let end = 1; end < word.length; end++) {
      const stem = word.slice(0, end);
      const terms = stems.get(stem);
      if (!terms) stems.set(stem, becomes ? [becomes] : []);
      else if (becomes && !terms.includes(becomes)) terms.push(becomes);
    }
  }

  function learn(term: Term, isOffered = true) {
    for (const word of term.spellings)
      add(word, { terms: [...(meanings.get(word)?.terms ?? []), term] }, isOffered ? term : undefined);
  }

  const addAll = (words: string, meaning: Meaning) => words.split(' ').forEach((word) => add(word, meaning));
  for (const word of HARMLESS) add(word, {});
  addAll(ORDINARY, { isOrdinary: true });
  for (const term of TERMS) learn(term, !LACKING.includes(term));
  for (const [schedule, words] of Object.entries(SCHEDULE_WORDS)) addAll(words, { schedule });
  for (const [marker, words] of Object.entries(MARKERS)) addAll(words, { marker: marker as Marker });
  for (const [page, words] of Object.entries(PAGES)) addAll(words, { page: page as Page });

  /** A word or its plural. */
  const meaningOf = (word: string) =>
    meanings.get(word) ??
    (word.length > 3 && word.endsWith('s') ? meanings.get(word.slice(0, -1)) : undefined);

  function splitRunTogether(word: string): string[] | undefined {
    for (let cut = 2; cut < word.length - 1; cut++) {
      const [head, tail] = [word.slice(0, cut), word.slice(cut)];
      if (meanings.get(head)?.terms && meanings.get(tail)?.terms) {
        if (JOINERS.has(head)) return [tail, head];
        if (JOINERS.has(tail) || Math.min(head.length, tail.length) > 2) return [head, tail];
      }
      if (!stems.has(head)) break;
    }
  }

  /** The term that a long word is one slip of the finger from: two letters swapped, or one doubled or left out. */
  function misspelled(word: string): Meaning | undefined {
    if (word.length < SHORTEST_SLIP) return undefined;
    let known = 0;
    while (stems.has(word.slice(0, known + 1)) && known < word.length - 1) known++;
    // The slip is where the word stops being the start of any term, or one letter sooner.
    for (let at = Math.max(1, known - 1); at <= known; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at)];
      const swapped = tail.charAt(1) + tail.charAt(0) + tail.slice(2);
      const single = tail.charAt(0) === head.at(-1) ? tail.slice(1) : tail;
      const fitting = (ending: string) =>
        at + ending.length >= SHORTEST_SLIP && meanings.get(head + ending)?.terms;
      const found = [swapped, single].find(fitting);
      if (found) return meanings.get(head + found);
      for (const letter of LETTERS) {
        const meaning = meanings.get(head + letter + tail);
        if (meaning?.terms) return meaning;
      }
    }
  }

  /** One term that stands for every term that a stem could become. */
  const stemMeaning = memoize((stem: string): Meaning => {
    const terms = stems.get(stem) ?? [];
    if (terms.length === 0) return {};
    if (terms.length === 1 && stem.length > 2) return { terms, isHalfTyped: true };
    const kinds = new RegExp(terms.map((term) => term.kinds.source).join('|'));
    return {
      terms: [{ label: `${stem}…`, role: 'hint', rank: RANK.none, kinds, bears: NOTHING, spellings: [] }],
      isHalfTyped: true,
    };
  });

  return { meanings, stems, learn, meaningOf, splitRunTogether, misspelled, stemMeaning };
}
