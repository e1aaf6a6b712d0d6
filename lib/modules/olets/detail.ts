import { scheduleText } from '@/lib/catalog/axes';
import { columnValues, pipeOdValue, plainDetail } from '@/lib/catalog/plain-detail';
import type { Detail } from '@/lib/catalog/types';
import type { Value } from '@/lib/figures/types';
import { cited, fromMemory, value } from '@/lib/figures/value';
import { unverifiedEdition } from '@/lib/data/standards';
import { required } from '@/lib/data/table';
import { inches, NOT_TABULATED, plain } from '@/lib/units/reading';
import { heightColumn, oletDrawing, type Olet } from './drawing';

const CROTCH =
  'The crotch is the top of the run’s outside surface. No figure includes a root gap. Mark the hole from the fitting itself.';

function socketValues(row: Olet): Value[] {
  const basis = cited('SP-97', row);
  return [
    ...columnValues(row, basis, {
      socket_bottom_max: {
        label: 'Crotch to socket bottom',
        caption: 'Crotch to socket bottom, max.',
        note: 'A maximum, not a cut dimension',
      },
      socket_depth_min: {
        label: 'Socket depth',
        note: 'Minimum, from the face',
        basis: cited('SP-97', row, 'derived', 'equal to the B16.11 socket depth'),
      },
      maker_height: {
        label: 'Crotch to face',
        caption: 'Crotch to face: typical, maker’s figure',
        basis: {
          cite: 'Typical, maker’s figure',
          status: row.detail_status ?? row.status,
          sources: row.sources,
        },
      },
    }),
    value('height', 'Standard overall height', NOT_TABULATED, basis),
  ];
}

function heightValues(row: Olet, run: string): Value[] {
  const id = heightColumn(row, run);
  const isFullSize = id === 'height_full';
  const basis = cited('SP-97', row, isFullSize ? row.detail_status : row.status, 'the same as Schedule 160');
  const note =
    row.olet_type === 'threaded'
      ? 'The pipe screws in below it'
      : isFullSize
        ? 'Same-size outlet'
        : 'Reducing outlet';
  const tolerance = { ...inches(required(row.height_tol)), prefix: '±' as const };
  return [
    value(id, 'Crotch to face', inches(required(row[id])), basis, { note }),
    value('height_tol', 'Tolerance', tolerance, fromMemory('SP-97')),
  ];
}

export function oletDetail(row: Olet, run: string): Detail {
  const heights = row.olet_type === 'socket' ? socketValues(row) : heightValues(row, run);
  const wallBasis = cited('SP-97', { status: 'single', sources: 'wilson' });
  const values = [
    ...heights,
    pipeOdValue('od2', 'Branch OD', row.nps_branch),
    pipeOdValue('od', 'Run OD', run),
    value('run_wall', 'Run wall', plain(scheduleText(row.run_wall)), wallBasis, {
      note: 'For any other wall, ask the maker',
    }),
  ];
  return plainDetail(values, oletDrawing(row, run), [CROTCH, unverifiedEdition('SP-97')]);
}
