import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { Confidence } from '@/components/figures/confidence';
import { Beside } from '@/components/ui/beside';
import { Column } from '@/components/ui/column';
import { Group, useRowStyles } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { Notes } from '@/components/ui/notes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Wheel } from '@/components/ui/wheel';
import { useUnit } from '@/hooks/use-display';
import { useLinkedState } from '@/hooks/use-linked-state';
import { STANDARDS } from '@/lib/data/standards';
import { citation } from '@/lib/figures/wording';
import {
  noRatingsReason,
  RATED_MATERIALS,
  ratedClasses,
  ratingNotes,
  ratingValues,
} from '@/lib/tools/ratings/ratings';
import { formatReading } from '@/lib/units/reading';
import { wordsIn } from '@/lib/units/words';

const paramsOf = (pressureClass: string) => ({ class: pressureClass });

export function RatingsScreen() {
  const styles = useRowStyles();
  const unit = useUnit();
  const linkedClass = String(useLocalSearchParams().class ?? '150');
  const [pressureClass, setClass] = useLinkedState(linkedClass, paramsOf);
  const values = ratingValues(pressureClass, unit);
  const classes = [...new Set([...ratedClasses(), linkedClass])].map((id) => ({ id, label: id }));
  return (
    <Screen title="Pressure–temperature" subtitle={STANDARDS.ratings.cite}>
      <Column>
        <Beside wheel={<Wheel label="Class" options={classes} value={pressureClass} onChange={setClass} />}>
          <Notes notes={[RATED_MATERIALS]} />
        </Beside>
        {values.length === 0 ? (
          <Message title="No rating for this class" text={noRatingsReason(pressureClass)} />
        ) : (
          <>
            <Group title={`Class ${pressureClass}: greatest working pressure`}>
              {values.map(({ id, label, note, reading, basis }) => (
                <View key={id} style={styles.row}>
                  <View style={styles.words}>
                    <Text>{label}</Text>
                    <Text variant="small" tone="muted">
                      {citation(basis)}
                    </Text>
                    {note && (
                      <Text variant="label" tone="accent">
                        {wordsIn(note, 'decimal')}
                      </Text>
                    )}
                  </View>
                  <Text testID={`value-${id}`} variant="figure">
                    {formatReading(reading, 'decimal')}
                  </Text>
                </View>
              ))}
            </Group>
            <Confidence values={values} />
            <Notes notes={ratingNotes(unit)} />
          </>
        )}
      </Column>
    </Screen>
  );
}
