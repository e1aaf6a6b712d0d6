/**
 * A word of the trade. `kinds` is tested against a kind's signature: its module, then its word-valued link
 * parameters in wheel order, such as "valves gate RTJ wedge" or "fittings SW elbow_90".
 */
export type Term = { label: string; weight: number; kinds: RegExp; spellings: string[] };

// The kinds that match the most weight win. So in "flange gasket" the part outweighs what it fits.
const ACCESSORY = 40;
const PART = 30;
const VALVE = 25;
const FLANGE = 14;
const STYLE = 12;
const PIPE = 8;
const SHAPE = 7;
const ENDS = 5;
const HINT = 1;

const NOTHING = /^$/;

/** Spellings are written without their spaces and hyphens: "weldneck" also reads "weld neck". */
const term = (label: string, weight: number, kinds: RegExp, spellings: string): Term => ({
  label,
  weight,
  kinds,
  spellings: spellings.split(' '),
});

export const PIPE_TERM = term('pipe', PIPE, /^pipe/, 'pipe piping linepipe tube');

export const TERMS: Term[] = [
  PIPE_TERM,

  term('flange', FLANGE, /^flanges/, 'flange flg flng flge fl'),
  term('weld neck', STYLE, /^flanges WN/, 'wn weldneck weldingneck wneck wnk weldnk wldnk neck wnf wnflg'),
  term('slip-on', STYLE, /^flanges SO/, 'so slipon slip sof soflg'),
  term('lap joint', STYLE, /^flanges LJ/, 'lj lapjoint lapjt lap lapped ljf loose vanstone backing backup'),
  term('blind', STYLE, /^flanges BL|^blanks (spectacle|paddle)/, 'bl blind bld blnd bf'),
  term('blind flange', FLANGE + STYLE, /^flanges BL/, 'blankflange blankflg blankingflange'),
  term('Series A', ENDS, /^(flanges|gaskets)(?!.* B\b)/, 'seriesa sera b16.47a sp44'),
  term('Series B', ENDS, /^(flanges|gaskets).* B\b/, 'seriesb serb b16.47b api605'),

  term('raised face', ENDS, / RF|^gaskets ring/, 'rf raisedface raised'),
  term('ring joint', ENDS, / RTJ|ringJoint/, 'rtj rj ringjoint ringtypejoint ringjt ringtype'),
  term('flat or full face', ENDS, / FF|fullFace/, 'ff flatface'),
  term('flanged', ENDS, /^flanges|^valves.* (RF|FF|RTJ) (?!wafer)/, 'flanged flgd'),
  term('butt weld', ENDS, / BW|^olets weld/, 'bw buttweld buttwelded buttwelding butt bwe weldend'),
  term('weld', ENDS, / BW|^olets weld|^flanges WN/, 'weld welding welded'),
  term(
    'socket weld',
    ENDS,
    / SW|^olets socket/,
    'sw socketweld socketwelded socketwelding socket sockweld sock skt swe',
  ),
  term(
    'threaded',
    ENDS,
    / TH|^olets threaded/,
    'th threaded thread thd thrd thr npt fnpt nptf fpt screwed scrd scd screw companion',
  ),

  term('valve', VALVE, /^valves/, 'valve vlv valv vv'),
  term('gate', PART, /^valves gate/, 'gate gt gv gtv gav sluice'),
  term('globe', PART, /^valves globe/, 'globe glb glv gl'),
  term('check', PART, /^valves check/, 'check chk ck chkv ckv cv nrv nonreturn oneway'),
  term('ball', PART, /^valves ball/, 'ball bv blv bav'),
  term('OS&Y', SHAPE, /^valves (gate|globe)/, 'osy osandy outsidescrew'),
  term('wedge', SHAPE, / wedge/, 'wedge doubledisc'),
  term('conduit', STYLE, / conduit/, 'conduit slab throughconduit thruconduit'),
  term('swing', STYLE, /[ _]swing/, 'swing swg flapper flap'),
  term('lift', STYLE, /[ _]lift/, 'lift piston'),
  term('wafer', STYLE, / wafer/, 'wafer wfr'),
  term('dual plate', STYLE, / wafer_long/, 'dualplate dual duo duochek doubledoor twinplate'),
  term('single plate', STYLE, / wafer_short/, 'singleplate thin'),
  term('angle', STYLE, / angle/, 'angle ang'),
  term('Y pattern', STYLE, / y(_swing)?$/, 'y wye ypattern ytype'),
  term('pressure seal', SHAPE, /^valves (gate|globe|check).* (angle_)?short/, 'pressureseal psb'),
  term('full port', SHAPE, /^valves ball.* long/, 'fullport fullbore fp fb'),
  term(
    'reduced port',
    SHAPE,
    /^valves ball.* short/,
    'reducedport reducedbore redport redbore standardport stdport regularport regport rp rb',
  ),
  term('straight', HINT, / straight| tee$/, 'straight str equal eq eql tpattern teepattern'),
  term('long', SHAPE, /[ _]long|_lr/, 'long longpattern lp'),
  term('short', SHAPE, /[ _]short|_sr/, 'short shortpattern'),
  term('full', HINT, / coupling|fullFace|^valves ball.* long/, 'full'),

  term('fitting', PIPE + HINT, /^fittings/, 'fitting ftg'),
  term('elbow', PART, / elbow|_180/, 'elbow ell el elb elbw bend'),
  term('90°', SHAPE, /elbow_90/, '90 ninety'),
  term('45°', SHAPE, /elbow_45/, '45'),
  term('180°', SHAPE, /_180/, '180'),
  term('long radius', SHAPE, /_lr/, 'lr longradius longrad lrad 1.5d'),
  term('short radius', SHAPE, /_sr/, 'sr shortradius shortrad srad 1d'),
  term('3D', SHAPE, /_3d/, '3d 3r'),
  term('return', PART, / return/, 'return ret rtn ubend'),
  term('tee', PART, / tee/, 'tee'),
  term('cross', PART, / cross/, 'cross crs'),
  term('reducing', STYLE, /reduc/, 'red reducer reducing reduced reduction rdcr redr rdc unequal'),
  term('concentric', STYLE, /concentric/, 'concentric conc con cr'),
  term('eccentric', STYLE, /eccentric/, 'eccentric ecc er'),
  term('coupling', PART, /coupling/, 'coupling cplg cpl coup cplng coupler'),
  term('half', SHAPE, /half_/, 'half hlf hf'),
  term('cap', PART, / cap/, 'cap endcap'),
  term('stub end', PART, / stub/, 'stubend stub'),

  term('outlet', ACCESSORY, /^olets/, 'olet outlet branchoutlet branchconnection branchfitting'),
  term('butt-weld outlet', ACCESSORY, /^olets weld/, 'weldolet wol wolet weldlet'),
  term('socket-weld outlet', ACCESSORY, /^olets socket/, 'sockolet sol solet socketolet sokolet socolet'),
  term('threaded outlet', ACCESSORY, /^olets threaded/, 'thredolet threadolet tol tolet thrdolet thdolet'),
  term('branch', HINT, /^olets|tee_reducing/, 'branch'),

  term('blank', STYLE, /^blanks (spectacle|paddle)/, 'blank blk'),
  term('line blank', ACCESSORY, /^blanks/, 'lineblank lineblind'),
  term(
    'spectacle',
    ACCESSORY,
    /^blanks spectacle/,
    'spectacle spect specblind specbld specblnd specbl specblank figure8 fig8 figureeight',
  ),
  term('spectacle', SHAPE + HINT / 2, /^blanks spectacle/, 'spec'),
  term('paddle', ACCESSORY, /^blanks (paddle|spacer)/, 'paddle pdl'),
  term('paddle blank', ACCESSORY, /^blanks paddle/, 'spade skillet pancake slipblind slipplate'),
  term('spacer', ACCESSORY, /^blanks spacer/, 'spacer spcr ringspacer spacerring'),

  term('gasket', ACCESSORY, /^gaskets/, 'gasket gskt gkt gsk gask'),
  term('spiral wound gasket', ACCESSORY + 1, /^gaskets spiral/, 'spiralwound spiral spw b16.20'),
  term('ring', ENDS, /^gaskets ring/, 'ring'),
  term('flat ring', STYLE, /^gaskets ring/, 'flatring ibc'),
  term('full face', STYLE, /fullFace/, 'fullface fullfaced'),

  term('B16.5', HINT, /^flanges/, 'b16.5 b16.47 b16.1'),
  term('B16.9', HINT, /^fittings BW/, 'b16.9'),
  term('B16.10', HINT, /^valves/, 'b16.10 b16.34'),
  term('B16.11', HINT, /^fittings (SW|TH)/, 'b16.11'),
  term('B16.21', SHAPE, /^gaskets/, 'b16.21'),
  term('B16.48', FLANGE + HINT, /^blanks/, 'b16.48'),
  term('SP-97', SHAPE, /^olets/, 'sp97'),
];

export const TWO_SIZE_TERMS = TERMS.filter(({ label }) => /outlet|reducing|centric/.test(label));

/** Parts that the app lacks. Naming one must not bring up a look-alike, unless a shipped part is named too. */
export const NOT_SHIPPED: Term[] = [
  term('orifice flange', PART - 1, NOTHING, 'orifice'),
  term('long weld neck', PART - 1, NOTHING, 'lwn longweldneck'),
  term('street elbow', PART + 1, NOTHING, 'street'),
  ...'butterfly needle knife plug union nipple swage bushing elbolet latrolet nipolet strainer'
    .split(' ')
    .map((word) => term(word, word === 'knife' ? PART + 1 : PART - 1, NOTHING, word)),
];

/** Common in material lists, and not to be taken for the start of a term. */
export const FILLER =
  'a and b bb be boltedcap by cast ci cs di end face flat flex for forged gal galv i iron non of or pattern pe ss stainless steel the to type with';

export const SCHEDULE_WORDS: Record<string, string> = {
  STD: 'std standard stdwt stdwall stdweight standardweight standardwall schstd',
  XS: 'xs xh extrastrong extraheavy xstrong xheavy xhvy xstg exhvy exheavy schxs',
  XXS: 'xxs xxh doubleextrastrong doubleextraheavy xxstrong xxheavy xxhvy dblxs doublexs schxxs',
};

/** Words that say what the number beside them is. */
export const MARKERS = {
  inch: '" in inch inches ins',
  nps: 'nps size',
  dn: 'dn nb',
  mm: 'mm',
  class: 'class cl cls clss c rating',
  pound: '# lb lbs pound pounds psi',
  thousand: 'm k',
  schedule: 'sch sched schedule schd sh s',
  degree: '° deg degree degrees d',
  by: 'x',
  thickness: 'thk thick thickness wt wall',
  /** The next number is a grade, a quantity or another standard. */
  before: 'api astm bs iso en din mr gr grade trim psl qty item tp pn',
  /** The last number is a length, a quantity or a finish. */
  after: "' ft feet foot lg ea each pc pcs piece nos off way aarh",
};
export type Marker = keyof typeof MARKERS;
