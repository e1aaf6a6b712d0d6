import { Image } from 'react-native';
import { MODULE_ART } from '@/assets/modules';
import { useTheme } from '@/components/ui/theme';
import { DARK } from '@/lib/theme/palette';

/** Painted ahead by `npm run art`, so that Home reads no table. */
export function ModuleArt({ module, size }: { module: string; size: number }) {
  const scheme = useTheme().colors === DARK ? 'dark' : 'light';
  return <Image aria-hidden alt="" source={MODULE_ART[module]?.[scheme]} style={{ width: size, height: size }} />;
}
