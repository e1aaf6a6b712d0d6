import { ButtonRow } from '@/components/ui/button';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import type { LinkAction } from '@/lib/catalog/types';

export function LinkButtons({ actions }: { actions: LinkAction[] }) {
  const styles = useStyles();
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map(({ label, href }) => (
        <LinkTap key={label} href={href} look={styles.link}>
          <Text variant="strong" style={styles.label}>
            {label}
          </Text>
        </LinkTap>
      ))}
    </ButtonRow>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 88 * textScale,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
  },
  label: { textAlign: 'center' },
}));
