import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { LinkTap, Tap } from '@/components/ui/tap';
import { Text, useFitted } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import type { Link } from '@/lib/catalog/routes';
import type { Action } from '@/lib/catalog/types';
import { wordsIn, type Words } from '@/lib/units/words';

const CHEVRON = 16;
const LONGEST_LINE = 44;
const TWO_RAGGED_LINES = 1.7;

/** A joint's bolting in one line, which opens its Bolt-up. */
export function KeyFigures({ words, href, width }: { words: Words; href: Link; width: number }) {
  const styles = useStyles();
  const text = wordsIn(words, useNotation());
  // A line too long to fit, as in millimeters, takes two within the same height.
  const lines = text.length > LONGEST_LINE ? TWO_RAGGED_LINES : 1;
  const [size] = useFitted(lines * (width - 2 * GUTTER - CHEVRON), ['notice', text]);
  return (
    <LinkTap href={href} accessibilityHint="Opens Bolt-up" look={styles.figures}>
      <Text testID="key-figures" variant="notice" style={[styles.words, size]}>
        {text}
      </Text>
      <Icon name="chevron-forward" color="accent" size={CHEVRON} />
    </LinkTap>
  );
}

type OnSection = (title: string) => void;
type ShortcutProps = { label: string; href?: Link; section?: string; onSection: OnSection };

// Its props are plain text, so a step renders only a shortcut whose link has changed.
const Shortcut = memo(function Shortcut({ label, href, section = label, onSection }: ShortcutProps) {
  const styles = useStyles();
  const face = (
    <>
      <Text variant="notice" tone="accent">
        {label}
      </Text>
      <Icon name={href ? 'chevron-forward' : 'chevron-down'} color="accent" size={CHEVRON} />
    </>
  );
  return href ? (
    <LinkTap href={href} look={styles.shortcut}>
      {face}
    </LinkTap>
  ) : (
    <Tap onPress={() => onSection(section)} look={styles.shortcut}>
      {face}
    </Tap>
  );
});

export function Shortcuts({ actions, onSection }: { actions: Action[]; onSection: OnSection }) {
  const styles = useStyles();
  if (actions.length === 0) return null;
  return (
    <View style={styles.row}>
      {actions.map((action) => (
        <Shortcut key={action.label} {...action} onSection={onSection} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const ruled = { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.sheet };
  return {
    figures: { ...ruled, flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER },
    words: { flex: 1 },
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1, backgroundColor: colors.rule },
    shortcut: {
      ...ruled,
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 4,
    },
  };
});
