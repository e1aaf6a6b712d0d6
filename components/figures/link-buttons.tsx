import { ButtonRow } from '@/components/ui/button';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { RADIUS, themedStyles } from '@/components/ui/theme';
import type { LinkAction } from '@/lib/catalog/types';

function LinkButton({ label, href }: LinkAction) {
  const styles = useStyles();
  return (
    <LinkTap href={href} look={styles.link}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
    </LinkTap>
  );
}

export function LinkButtons({ actions }: { actions: LinkAction[] }) {
  if (actions.length === 0) return null;
  return (
    <ButtonRow>
      {actions.map((action) => (
        <LinkButton key={action.label} {...action} />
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
