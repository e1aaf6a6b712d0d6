import { Image, type ImageSourcePropType } from 'react-native';
import { useTheme } from '@/components/ui/theme';
import { DARK } from '@/lib/theme/palette';

// Painted from the modules' own drawings by `npm run art`. A browser allows too few canvases to draw them live.
const ART: Record<string, [light: ImageSourcePropType, dark: ImageSourcePropType]> = {
  pipe: [require('@/assets/modules/pipe-light.png'), require('@/assets/modules/pipe-dark.png')],
  flanges: [require('@/assets/modules/flanges-light.png'), require('@/assets/modules/flanges-dark.png')],
  valves: [require('@/assets/modules/valves-light.png'), require('@/assets/modules/valves-dark.png')],
  fittings: [require('@/assets/modules/fittings-light.png'), require('@/assets/modules/fittings-dark.png')],
  olets: [require('@/assets/modules/olets-light.png'), require('@/assets/modules/olets-dark.png')],
  blanks: [require('@/assets/modules/blanks-light.png'), require('@/assets/modules/blanks-dark.png')],
  gaskets: [require('@/assets/modules/gaskets-light.png'), require('@/assets/modules/gaskets-dark.png')],
};

export function ModuleArt({ module, size }: { module: string; size: number }) {
  const [light, dark] = ART[module] ?? [];
  return (
    <Image
      aria-hidden
      alt=""
      source={useTheme().colors === DARK ? dark : light}
      style={{ width: size, height: size }}
    />
  );
}
