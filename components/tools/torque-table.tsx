import { useState } from 'react';
import { View } from 'react-native';
import { Group, useRowStyles } from '@/components/ui/group';
import { Notes } from '@/components/ui/notes';
import { LabeledSegments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useNotation } from '@/hooks/use-display';
import type { BoltRow } from '@/lib/data/bolts';
import { GRADES, NUT_FACTORS, TORQUE_CITE, TORQUE_WARNING, torqueRows } from '@/lib/tools/bolt-up/torque';
import { formatReading, quantity } from '@/lib/units/reading';

export function TorqueTable({ bolt }: { bolt: BoltRow }) {
  const styles = useRowStyles();
  const notation = useNotation();
  const [grade, setGrade] = useState('B7');
  const [nutFactor, setNutFactor] = useState('0.20');
  return (
    <>
      <Group title={`Torque, ${bolt.size} in stud`}>
        <LabeledSegments label="Stud grade, ASTM A193" options={GRADES} value={grade} onChange={setGrade} />
        <LabeledSegments label="Nut factor" options={NUT_FACTORS} value={nutFactor} onChange={setNutFactor} />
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
