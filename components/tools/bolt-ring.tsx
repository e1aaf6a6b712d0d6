import { useCallback } from 'react';
import { View } from 'react-native';
import { Group, useRowStyles } from '@/components/ui/group';
import { SceneView } from '@/components/ui/scene-view';
import { Text } from '@/components/ui/text';
import { useRoom } from '@/hooks/use-room';
import type { Sequence } from '@/lib/tools/bolt-up/sequence';
import { confidenceLine, isInDoubt } from '@/lib/figures/wording';
import { layOutBoltRing } from '@/lib/drawing/bolt-ring';
import type { MeasureText } from '@/lib/drawing/types';
import { UnconfirmedMark } from '@/components/figures/value-row';

const LARGEST_RING = 420;

export function BoltRing({ sequence: { name, order, text, basis } }: { sequence: Sequence }) {
  const styles = useRowStyles();
  const { column, height } = useRoom();
  const side = Math.min(column, Math.max(height, 320), LARGEST_RING);
  const build = useCallback((measure: MeasureText) => layOutBoltRing(order, side, measure), [order, side]);
  const steps = order.map((_, position) => order.indexOf(position + 1) + 1).join(', ');
  return (
    <Group title={`${name}, ${order.length} bolts`}>
      <View
        testID="bolt-ring"
        accessible
        role="img"
        aria-label={`Steps on the bolts, clockwise from the top: ${steps}`}
      >
        <SceneView width={side} height={side} build={build} />
      </View>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text>Follow 1, 2, 3 on the drawing. Or count the bolts clockwise from the top, and go:</Text>
          <Text testID="bolt-order" variant="figure">
            {text}
          </Text>
          <Text variant="small" tone="muted">{`${basis.cite} · ${confidenceLine(basis, 'decimal')}`}</Text>
        </View>
        {isInDoubt(basis) && <UnconfirmedMark />}
      </View>
    </Group>
  );
}
