import { useLocalSearchParams, useRouter } from 'expo-router';
import { View } from 'react-native';
import { BoltRing } from '@/components/catalog/bolt-ring';
import { Confidence } from '@/components/catalog/confidence';
import { TorqueTable } from '@/components/catalog/torque-table';
import { ValueRows } from '@/components/catalog/value-row';
import { Button, ButtonRow } from '@/components/ui/button';
import { Group, Notes, useRowStyles } from '@/components/ui/group';
import { Column, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSizeLabel } from '@/hooks/use-display';
import { jointFor } from '@/lib/bolt-up/joint';
import { PASSES } from '@/lib/bolt-up/sequence';
import { href } from '@/lib/catalog/links';
import { itemTitle } from '@/lib/catalog/title';
import { flanges } from '@/lib/modules/flanges/catalog';
import { NoSuchItem } from './dead-ends';

function Passes() {
  const styles = useRowStyles();
  return (
    <Group title="Passes">
      {PASSES.map(({ name, instruction }) => (
        <View key={name} style={styles.row}>
          <View style={styles.words}>
            <Text variant="strong">{name}</Text>
            <Text tone="muted">{instruction}</Text>
          </View>
        </View>
      ))}
    </Group>
  );
}

export function BoltUpScreen() {
  const router = useRouter();
  const sizeLabel = useSizeLabel();
  const joint = jointFor(useLocalSearchParams());
  if (!joint) return <NoSuchItem catalog={flanges} />;
  const { choice, values, notes, steelBolt, sequence } = joint;
  return (
    <Screen title="Bolt-up" subtitle={itemTitle(flanges, choice, sizeLabel)}>
      <Column>
        <ValueRows values={values} />
        <Confidence values={values} />
        <Notes notes={notes} />
        <BoltRing sequence={sequence} />
        <Passes />
        {steelBolt && <TorqueTable bolt={steelBolt} />}
        <ButtonRow>
          {steelBolt && (
            <Button label="Ratings" onPress={() => router.push(href('ratings', { class: choice.class }))} />
          )}
          <Button
            label="Other bolt counts"
            onPress={() => router.push(href('sequence', { bolts: String(sequence.order.length) }))}
          />
        </ButtonRow>
      </Column>
    </Screen>
  );
}
