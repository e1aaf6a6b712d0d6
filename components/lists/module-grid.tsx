import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import { CATALOGS } from '@/lib/modules/registry';
import { ModuleArt } from './module-art';

const ART_SIZE = 56;

function Tile({
  href,
  title,
  detail,
  children,
}: {
  href: string;
  title: string;
  detail: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <LinkTap href={href} look={styles.tile}>
      <View style={styles.art}>{children}</View>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </View>
    </LinkTap>
  );
}

export function ModuleGrid() {
  return (
    <View style={useStyles().grid}>
      {CATALOGS.map(({ id, title, standards }) => (
        <Tile key={id} href={`/${id}`} title={title} detail={standards}>
          <ModuleArt module={id} size={ART_SIZE} />
        </Tile>
      ))}
      <Tile href="/calculator" title="Calculator" detail="ft, in, 16ths">
        <Icon name="calculator-outline" size={44} />
      </Tile>
    </View>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, paddingVertical: 1, backgroundColor: colors.rule },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textScale > 1.15 ? 180 * textScale : '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 8,
    paddingVertical: GUTTER,
    backgroundColor: colors.sheet,
  },
  art: { width: ART_SIZE, height: ART_SIZE, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
}));
