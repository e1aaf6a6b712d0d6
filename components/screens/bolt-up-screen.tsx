import { useLocalSearchParams, useRouter } from 'expo-router';
import { Confidence } from '@/components/figures/confidence';
import { ValueRows } from '@/components/figures/value-row';
import { BoltRing } from '@/components/tools/bolt-ring';
import { TorqueTable } from '@/components/tools/torque-table';
import { Button, ButtonRow } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Group, TextRow } from '@/components/ui/group';
import { Notes } from '@/components/ui/notes';
import { Screen } from '@/components/ui/screen';
import { useSizeLabel } from '@/hooks/use-display';
import { href } from '@/lib/catalog/routes';
import { itemTitle } from '@/lib/catalog/title';
import { flanges } from '@/lib/modules/flanges/catalog';
import { jointFor } from '@/lib/tools/bolt-up/bolt-up';
import { PASSES } from '@/lib/tools/bolt-up/sequence';
import { NoSuchItem } from './dead-ends';

export function BoltUpScreen() {
  const router = useRouter();
  const sizeLabel = useSizeLabel();
  const joint = jointFor(useLocalSearchParams());
  if (!joint) return <NoSuchItem catalog={flanges} />;
  const { choice, pressureClass, values, notes, steelBolt, sequence } = joint;
  return (
    <Screen title="Bolt-up" subtitle={itemTitle(flanges, choice, sizeLabel)}>
      <Column>
        <ValueRows values={values} />
        <Confidence values={values} />
        <Notes notes={notes} />
        <BoltRing sequence={sequence} />
        <Group title="Passes">
          {PASSES.map(({ name, instruction }) => (
            <TextRow key={name} title={name} text={instruction} />
          ))}
        </Group>
        {steelBolt && <TorqueTable bolt={steelBolt} />}
        <ButtonRow>
          {steelBolt && (
            <Button label="Ratings" onPress={() => router.push(href('ratings', { class: pressureClass }))} />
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
