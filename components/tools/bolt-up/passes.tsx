import { View } from 'react-native';
import { SmallPrint } from '@/components/figures/value-row';
import { Group, useRowStyles } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { useNotation } from '@/hooks/use-display';
import { PASSES, passTorque } from '@/lib/tools/bolt-up/passes';

export function Passes({ footPounds }: { footPounds: number | undefined }) {
  const styles = useRowStyles();
  const notation = useNotation();
  return (
    <Group title="Passes">
      {PASSES.map((pass) => (
        <View key={pass.id} style={styles.row}>
          <Text variant="strong" style={styles.words}>
            {pass.name}
          </Text>
          {footPounds !== undefined && (
            <Text testID={`pass-${pass.id}`} variant="figure">
              {passTorque(pass, footPounds, notation)}
            </Text>
          )}
          <SmallPrint text={pass.instruction} mark={undefined} />
        </View>
      ))}
    </Group>
  );
}
