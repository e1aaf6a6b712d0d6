import { View } from 'react-native';
import { Group, useRowStyles } from '@/components/ui/group';
import { Notes } from '@/components/ui/notes';
import { LabeledSegments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useAssume, useAssumptions, useNotation } from '@/hooks/use-display';
import { GRADES, NUT_FACTORS, TORQUE_CITE, TORQUE_WARNING, torqueRows } from '@/lib/tools/bolt-up/torque';
import type { Row } from '@/lib/data/schemas';
import { formatReading, quantity } from '@/lib/units/reading';

export function TorqueTable({ bolt }: { bolt: Row<'bolts'> }) {
  const styles = useRowStyles();
  const notation = useNotation();
  const assume = useAssume();
  const { grade = 'B7', nutFactor = '0.20' } = useAssumptions();
  return (
    <>
      <Group title={`Torque, ${bolt.size} in stud`}>
        <LabeledSegments
          label="Stud grade, ASTM A193"
          options={GRADES}
          value={grade}
          onChange={(id) => assume('grade', id)}
        />
        <LabeledSegments
          label="Nut factor"
          options={NUT_FACTORS}
          value={nutFactor}
          onChange={(id) => assume('nutFactor', id)}
        />
        {torqueRows(bolt, grade, Number(nutFactor)).map(({ stressKsi, footPounds }) => (
          <View key={stressKsi} style={styles.row}>
            <View style={styles.words}>
              <Text>{formatReading(quantity('stress', stressKsi, 0), notation)} stress</Text>
              <Text variant="small" tone="muted">
                {footPounds ? `${grade}, K ${nutFactor}, root area` : `Withheld: above 70% of ${grade} yield`}
              </Text>
            </View>
            <Text testID={`torque-${stressKsi}`} variant="figure">
              {footPounds ? formatReading(quantity('torque', footPounds, 0), notation) : '—'}
            </Text>
          </View>
        ))}
      </Group>
      <Notes notes={[TORQUE_WARNING, TORQUE_CITE]} />
    </>
  );
}
