import { MODULE_ART } from '@/assets/modules';
import { Picture } from '@/components/ui/picture';
import { useTheme } from '@/components/ui/theme';
import { DARK } from '@/lib/theme/palette';

/** Painted ahead by `npm run art`, so that Home reads no table. */
export function ModuleArt({ module, size }: { module: string; size: number }) {
  const scheme = useTheme().colors === DARK ? 'dark' : 'light';
  const asset = MODULE_ART[module]?.[scheme];
  return asset !== undefined && <Picture asset={asset} size={size} />;
}
