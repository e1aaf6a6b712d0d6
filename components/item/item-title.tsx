import { useState } from 'react';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Heading, Text, useFits, useFitted } from '@/components/ui/text';
import { RADIUS, themedStyles, TOUCH } from '@/components/ui/theme';
import { useSizeLabel } from '@/hooks/use-display';
import { useBarHeight, useRoom } from '@/hooks/use-room';
import { useLiveItem, useTurn } from '@/hooks/use-selection';
import { controlsFor } from '@/lib/catalog/controls';
import type { Selection } from '@/lib/catalog/selection';
import { sizeAndRating } from '@/lib/catalog/title';
import type { Axis, Choice } from '@/lib/catalog/types';
import { AxisGrid } from './controls';

type Props = { selection: Selection; name(choice: Choice): string };

/** The back button and two of the screen's own. */
const BUTTONS_WIDTH = 3 * TOUCH;
const CHEVRON = 16;

function TitleWords({ selection, name }: Props) {
  const { choice } = useLiveItem(selection);
  const title = sizeAndRating(choice, useSizeLabel());
  const room = useRoom().width - BUTTONS_WIDTH - CHEVRON;
  const [fitted] = useFitted(room, ['title', title]);
  // A name that takes two lines closes them up, so that the bar keeps its height.
  const lineHeight = Math.floor(useBarHeight() / (useFits(room, 'subtitle', name(choice)) ? 2.5 : 3.2));
  return (
    <Heading level={1} variant="title" tone="onBar" style={[useStyles().words, fitted, { lineHeight }]}>
      {title}
      <Text variant="subtitle" tone="onBarMuted" style={{ lineHeight }}>{`\n${name(choice)}`}</Text>
    </Heading>
  );
}

function SizeSheet({ selection, onClose }: { selection: Selection; onClose(): void }) {
  const { choice } = useLiveItem(selection);
  const onTurn = useTurn(selection);
  function choose(axis: Axis, value: string) {
    onClose();
    onTurn(axis, value);
    selection.rest();
  }
  return (
    <Sheet title={sizeAndRating(choice, useSizeLabel())} onClose={onClose}>
      {controlsFor(selection.catalog, choice)
        .filter(({ axis }) => axis.kind !== 'word')
        .map((control) => (
          <AxisGrid key={control.axis.id} {...control} onTurn={choose} />
        ))}
    </Sheet>
  );
}

/** Opens the grids of size and rating, so that they can be changed from anywhere on the page. */
export function ItemTitle({ selection, name }: Props) {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Tap
        testID="item-title"
        accessibilityHint="Changes the size"
        look={styles.title}
        pressedLook={styles.pressed}
        onPress={() => setOpen(true)}
      >
        <TitleWords selection={selection} name={name} />
        <Icon name="chevron-down" color="barAccent" size={CHEVRON} />
      </Tap>
      {isOpen && <SizeSheet selection={selection} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: RADIUS,
  },
  pressed: { backgroundColor: colors.barPressed },
  words: { flexShrink: 1 },
}));
