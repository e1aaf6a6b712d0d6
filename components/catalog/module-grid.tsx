import { View } from 'react-native';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, themedStyles } from '@/components/ui/theme';
import { CATALOGS } from '@/lib/catalog/registry';

export function ModuleGrid() {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {CATALOGS.map(({ id, title, standards }) => (
        <LinkTap key={id} href={`/${id}`} look={styles.tile}>
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="muted">
            {standards}
          </Text>
        </LinkTap>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  tile: {
    flexGrow: 1,
    flexBasis: 140 * textScale,
    padding: GUTTER,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.sheet,
  },
}));
