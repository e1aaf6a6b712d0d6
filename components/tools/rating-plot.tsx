import { View } from 'react-native';
import { Group, useRowStyles } from '@/components/ui/group';
import { SceneView } from '@/components/ui/scene-view';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/components/ui/theme';
import { useRoom } from '@/hooks/use-room';
import { chartOf } from '@/lib/tools/ratings/chart';
import { layOutPlot } from '@/lib/tools/ratings/plot';
import type { Service } from '@/lib/tools/ratings/service';

const HEIGHT = 260;
const TEXT_SIZE = 14;
/** Any larger and the axes' figures would leave no room for the curves. */
const TEXT_LIMIT = 1.3;

export function RatingPlot({ service }: { service: Service }) {
  const styles = useRowStyles();
  const width = useRoom().column;
  const scale = Math.min(useTheme().textScale, TEXT_LIMIT);
  const height = Math.round(HEIGHT * scale);
  const chart = chartOf(service);
  return (
    <Group title="Rating against temperature">
      <View testID="rating-plot" accessible role="img" aria-label={chart.spoken}>
        <SceneView
          width={width}
          height={height}
          build={(measure) => layOutPlot(chart, { width, height, textSize: TEXT_SIZE * scale, measure })}
        />
      </View>
      <View style={styles.row}>
        <Text variant="small" style={styles.words}>
          {chart.key}
        </Text>
      </View>
    </Group>
  );
}
