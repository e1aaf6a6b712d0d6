import { GROOVES } from '@/lib/data/flanges';
import { PIPE_SIZES, PIPE_WALLS } from '@/lib/data/pipe';
import { groupBy } from '@/lib/group-by';
import { once } from '@/lib/memoize';
import { npsValue } from '@/lib/units/size';

// All that search reads from the tables. Everything else it learns from the catalogs.

export const pipeSizes = once(() => {
  const rows = PIPE_SIZES.rows();
  return {
    rows,
    byInches: new Map(rows.map(({ nps }) => [npsValue(nps), nps])),
    byDn: new Map(rows.map(({ nps, dn }) => [dn, nps])),
  };
});

const wallsBySize = once(() => groupBy(PIPE_WALLS.rows(), (row): string | undefined => row.nps));
export const wallsOf = (nps: string | undefined) => wallsBySize().get(nps) ?? [];

const flangesByRing = once(() => groupBy(GROOVES.rows(), (row) => row.ring_number));
/** The sizes and classes that take a ring such as R45. */
export const flangesTaking = (ring: string) => flangesByRing().get(ring) ?? [];
