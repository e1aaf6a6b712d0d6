import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { useSizeLabel } from '@/hooks/use-display';
import { itemTitle } from '@/lib/catalog/title';
import type { Catalog, Choice } from '@/lib/catalog/types';
import { MISSING_NOTES } from '@/lib/units/reading';
import { ModuleArt } from './module-art';

type Props = { catalog: Catalog; choice: Choice; isUnsourced?: boolean };

const ART_SIZE = 40;

export function ItemLabel({ catalog, choice, isUnsourced }: Props) {
  const styles = useItemRowStyles();
  return (
    <>
      <ModuleArt module={catalog.id} size={ART_SIZE} />
      <View style={styles.words}>
        <Text variant="strong">{itemTitle(catalog, choice, useSizeLabel())}</Text>
        <Text variant="small" tone="muted">
          {isUnsourced ? `${catalog.title} · ${MISSING_NOTES['not-in-app']}` : catalog.title}
        </Text>
      </View>
    </>
  );
}

export const useItemRowStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: GUTTER,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: colors.sheet,
  },
  ruled: { borderBottomWidth: 1, borderColor: colors.rule },
  words: { flex: 1 },
}));
