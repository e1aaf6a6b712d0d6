import Ionicons from '@expo/vector-icons/Ionicons';
import type { Palette } from '@/lib/theme/palette';
import { useTheme } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;
type Props = { name: IconName; color?: keyof Palette; size?: number };

export function Icon({ name, color = 'ink', size = 24 }: Props) {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
