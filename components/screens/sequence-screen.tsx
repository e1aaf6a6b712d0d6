import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { BoltRing } from '@/components/tools/bolt-up/bolt-ring';
import { Column } from '@/components/ui/column';
import { Screen } from '@/components/ui/screen';
import { Wheel } from '@/components/ui/wheel';
import { useLinkedState } from '@/hooks/use-linked-state';
import { useRoom } from '@/hooks/use-room';
import { boltCounts, tighteningSequence } from '@/lib/tools/bolt-up/sequence';
import { NoSuchPage } from './dead-ends';

const paramsOf = (bolts: string) => ({ bolts });

export function SequenceScreen() {
  const { bolts = '8' } = useLocalSearchParams();
  const [count, setCount] = useLinkedState(String(bolts), paramsOf);
  const { column } = useRoom();
  const sequence = tighteningSequence(count);
  if (!sequence) return <NoSuchPage />;
  return (
    <Screen title="Tightening order">
      <Column>
        <View style={{ flexDirection: 'row' }}>
          <Wheel
            label="Bolts"
            options={boltCounts().map((id) => ({ id, label: id }))}
            value={count}
            onChange={setCount}
          />
        </View>
        <BoltRing sequence={sequence} width={column} />
      </Column>
    </Screen>
  );
}
