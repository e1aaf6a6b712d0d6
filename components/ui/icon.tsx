import { Text } from 'react-native';
import glyphs from '@/assets/fonts/icon-glyphs.json';
import { FONTS } from '@/lib/theme/fonts';
import type { IconName } from '@/lib/theme/icons';
import type { Palette } from '@/lib/theme/palette';
import { useTheme } from './theme';

export type { IconName };
type Props = { name: IconName; color?: keyof Palette; size?: number };

/** A type error here means that `npm run fonts` has not been run for a new icon. */
const GLYPHS: Record<IconName, number> = glyphs;

export function Icon({ name, color = 'ink', size = 24 }: Props) {
  const style = { fontFamily: FONTS.icons, fontSize: size, color: useTheme().colors[color] };
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
