import escape from 'escape-html';
import type { Value } from '@/lib/figures/types';
import { UNCONFIRMED } from '@/lib/figures/wording';
import { chartCell, chartSize, valuesIn, type Chart } from '@/lib/tools/bolt-up/chart';
import type { Notation } from '@/lib/units/reading';
import type { SizeLabel } from '@/lib/units/size';
import { notesHtml, pageOf, type Datasheet } from './page';

export function buildChartSheet(chart: Chart, sizeLabel: SizeLabel, notation: Notation): Datasheet {
  const cellHtml = (value: Value) => {
    const { figure, aside, isUnconfirmed: isMarked } = chartCell(value, notation);
    return `<td>${escape(aside ? `${figure} (${aside})` : figure)}${isMarked ? ` <mark>${UNCONFIRMED}</mark>` : ''}</td>`;
  };
  const head = [sizeLabel, ...chart.heads].map((name) => `<th>${escape(name)}</th>`).join('');
  const lines = chart.lines.map(
    (each) =>
      `<tr><th>${escape(chartSize(each, sizeLabel))}</th>${valuesIn(each).map(cellHtml).join('')}</tr>`,
  );
  return pageOf(
    `Bolting, ${chart.title}`,
    `<table class="chart"><tr>${head}</tr>${lines.join('')}</table>${notesHtml(chart.notes, notation)}`,
    notation,
  );
}
