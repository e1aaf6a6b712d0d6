import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Palette } from '@/lib/theme/palette';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';
import { GUTTER, RADIUS, themedStyles } from './theme';

export function Button({ label, isMain, ...props }: TapProps & { label: string; isMain?: boolean }) {
  const styles = useStyles();
  return (
    <Tap
      look={[styles.button, isMain && styles.main, props.disabled && styles.disabled]}
      pressedLook={isMain ? styles.mainPressed : undefined}
      {...props}
    >
      <Text variant="strong" tone={isMain ? 'onAccent' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

type IconButtonProps = TapProps & { icon: IconName; label: string; color?: keyof Palette };

export function IconButton({ icon, label, color, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Tap aria-label={label} look={[styles.icon, props.disabled && styles.disabled]} {...props}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

/** An icon button for the dark bar at the top of a screen. */
export function BarButton(props: IconButtonProps) {
  return <IconButton color="onBar" pressedLook={useStyles().barPressed} {...props} />;
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingTop: 8 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
  },
  main: { backgroundColor: colors.accent, borderColor: colors.accent },
  mainPressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
  label: { textAlign: 'center' },
  icon: { alignItems: 'center', borderRadius: RADIUS },
  barPressed: { backgroundColor: colors.barPressed },
}));
