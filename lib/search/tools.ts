import { linkParams } from '@/lib/catalog/links';
import { linkTo } from '@/lib/catalog/routes';
import { itemTitle } from '@/lib/catalog/title';
import { ratedClasses } from '@/lib/tools/ratings/rating';
import type { SizeLabel } from '@/lib/units/size';
import { answerFor, NO_ANSWER, type Answer, type ToolLink } from './answer';
import { collect } from './kinds';
import type { Page } from './lexicon';
import type { Request } from './request';
import { BOLT_UP, STUDS } from './terms';
import type { Token } from './tokens';

const IDENTIFIED: Record<string, string> = { valves: 'valve', flanges: 'flange', pipe: 'pipe' };
const MOST_JOINTS = 3;
const NO_STUDS = "A stud by its own size is not in this app's data. For a flange's studs, try 'studs 8 300'.";

const opening = (link: ToolLink): Answer => ({ ...NO_ANSWER, tools: [link] });
const refusal = (message: string): Answer => ({ ...NO_ANSWER, message });

function boltUp(tokens: Token[], request: Request, label: SizeLabel): Answer | undefined {
  // A module of studs would have its own items.
  if (request.part.kinds.list.some(({ catalog }) => catalog.id !== 'flanges')) return undefined;
  const hasLength =
    request.measureCount > 1 || tokens.some(({ marker }) => marker === 'by' || marker === 'length');
  const isOwnStud = hasLength || request.classes.length === 0 || request.readings[0]?.[0]?.nps === undefined;
  if (request.noun === STUDS && isOwnStud && !request.otherRatings.length) return refusal(NO_STUDS);
  const answer = answerFor(request, label);
  const tools = answer.hits.slice(0, MOST_JOINTS).map(({ catalog, item }) => ({
    href: linkTo('bolt-up', linkParams(catalog, item.choice)),
    title: itemTitle(catalog, item.choice, label),
    tool: 'Bolt-up: studs, wrench and torque',
  }));
  return { ...answer, hits: [], suggestions: [], tools };
}

const PAGE_ANSWERS: Record<Page, (request: Request, flangeClass: boolean) => Answer> = {
  identify({ noun, part }) {
    const which = noun && IDENTIFIED[part.kinds.list[0]?.catalog.id ?? ''];
    const link = linkTo('identify', { part: which });
    return opening({ href: link, title: `Identify a ${which ?? 'part'}`, tool: 'From your measurements' });
  },
  ratings({ classes: [id] }) {
    if (id && !ratedClasses().includes(id))
      return refusal(`Ratings for Class ${id} are not in this app's data.`);
    const link = linkTo('ratings', { class: id });
    return opening({
      href: link,
      title: id ? `Class ${id} ratings` : 'Ratings',
      tool: 'Pressure by temperature',
    });
  },
  chart({ classes: [id] }, isFlangeClass) {
    if (id && !isFlangeClass) return refusal(`A bolt chart for Class ${id} is not in this app's data.`);
    const link = linkTo('bolt-chart', { class: id });
    return opening({
      href: link,
      title: id ? `Class ${id} bolt chart` : 'Bolt chart',
      tool: 'Studs for every size',
    });
  },
};

/** The answer to a line that asks for a tool, not for a part. */
export function toolAnswer(tokens: Token[], request: Request, label: SizeLabel): Answer | undefined {
  if (request.noun === STUDS || request.noun === BOLT_UP) return boltUp(tokens, request, label);
  // Beside a part or a size, "300 rating" is only a class.
  const isAlone = !request.isNamed && request.readings.length === 0;
  const word = tokens.find(({ meaning, text }) => meaning?.page ?? (isAlone && text.startsWith('rating')));
  const page = word && (word.meaning?.page ?? 'ratings');
  if (!page || (page === 'ratings' && !isAlone)) return undefined;
  const [other = request.readings[0]?.[0]?.typed.replace('NPS', 'Class')] = request.otherRatings;
  if (page !== 'identify' && other && request.classes.length === 0)
    return refusal(`${other} is not in this app's data.`);
  const flanges = request.part.kinds.fitting(STUDS);
  return PAGE_ANSWERS[page](request, !!flanges && collect(flanges, { class: request.classes[0] }).length > 0);
}
