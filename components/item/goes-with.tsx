import { View } from 'react-native';
import { LinkButtons } from '@/components/figures/link-buttons';
import { Heading } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { useGoesWith } from '@/hooks/use-goes-with';
import type { Action, Place } from '@/lib/catalog/types';

/** Links to the related parts and tools. `shown` are links that the screen already has. */
export function GoesWith({ place, shown = [] }: { place: Place; shown?: Action[] }) {
  const styles = useStyles();
  const { title, links } = useGoesWith(place);
  return (
    <View testID="goes-with">
      <Heading level={2} variant="label" tone="muted" style={styles.title}>
        {title}
      </Heading>
      <LinkButtons actions={links.filter(({ label }) => !shown.some((action) => action.label === label))} />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  title: { paddingHorizontal: GUTTER, paddingTop: 8, marginBottom: -4 },
}));
