import { View } from 'react-native';
import { Group } from '@/components/ui/group';
import { LiveRows } from '@/components/ui/live-rows';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useAddRecent } from '@/hooks/use-lists';
import { itemLink } from '@/lib/catalog/links';
import type { ToolLink } from '@/lib/search/answer';
import type { Hit } from '@/lib/search/kinds';
import { ItemLabel, useItemRowStyles } from './item-label';

export function HitRow({ hit: { catalog, item }, testID }: { hit: Hit; testID: string }) {
  const styles = useItemRowStyles();
  const addRecent = useAddRecent();
  const link = itemLink(catalog, item.choice);
  return (
    <LinkTap testID={testID} href={link} onPress={() => addRecent(link)} look={[styles.row, styles.ruled]}>
      <ItemLabel catalog={catalog} choice={item.choice} isUnsourced={item.isUnsourced} />
    </LinkTap>
  );
}

export function ToolRow({ link }: { link: ToolLink }) {
  const styles = useItemRowStyles();
  return (
    <LinkTap testID="search-result" href={link.href} look={[styles.row, styles.ruled]}>
      <View style={styles.words}>
        <Text variant="strong">{link.title}</Text>
        <Text variant="small" tone="muted">
          {link.tool}
        </Text>
      </View>
    </LinkTap>
  );
}

const renderSuggestion = (hit: Hit) => <HitRow hit={hit} testID="search-suggestion" />;

export function Suggestions({ hits }: { hits: Hit[] }) {
  return (
    <Group title="Similar, but not the same part">
      <LiveRows rows={hits} inView={1} render={renderSuggestion} />
    </Group>
  );
}
