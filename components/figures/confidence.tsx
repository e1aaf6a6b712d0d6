import { useState } from 'react';
import { TextRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { Notes } from '@/components/ui/notes';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { provenance } from '@/lib/figures/provenance';
import type { Value } from '@/lib/figures/types';
import { confidenceOf, isUnconfirmed } from '@/lib/figures/wording';
import { DATA_ORIGIN } from '@/lib/data/standards';

const SourceList = ({ values }: { values: Value[] }) =>
  provenance(values).map(({ labels, confidence, cite, sources }, index) => (
    <TextRow
      key={index}
      title={confidence}
      text={labels.join(', ')}
      small={sources.length > 0 ? `${cite}. Sources: ${sources.join('; ')}` : cite}
    />
  ));

/** One quiet line on what the first value rests on. A tap lists the sources of every value. */
export function Confidence({ values }: { values: Value[] }) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const [main] = values;
  if (!main) return null;
  const othersInDoubt = !isUnconfirmed(main) && values.some(isUnconfirmed);
  return (
    <>
      <Tap testID="confidence" look={styles.line} onPress={() => setOpen(true)}>
        <Icon name="information-circle-outline" color="muted" size={20} />
        <Text variant="small" tone="muted" style={styles.text}>
          {confidenceOf(main)}
          {othersInDoubt && ', except where marked'}
        </Text>
        <Text variant="label" tone="accent">
          Sources
        </Text>
      </Tap>
      {isOpen && (
        <Sheet title="Sources" onClose={() => setOpen(false)}>
          <SourceList values={values} />
          <Notes notes={[DATA_ORIGIN]} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(() => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, marginTop: 4 },
  text: { flex: 1 },
}));
