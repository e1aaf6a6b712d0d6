import { View } from 'react-native';
import { SceneView } from '@/components/ui/scene-view';
import { GUTTER, RADIUS, themedStyles, useTheme } from '@/components/ui/theme';
import { layOutTapePicture, TAPE_PICTURE } from '@/lib/drawing/tape-pictures';
import type { TapeGuide } from '@/lib/tools/identify/tape-guide';

/** Where to put the tape. */
export function TapePicture({ guide: { picture, caption, spoken } }: { guide: TapeGuide }) {
  const { textScale } = useTheme();
  return (
    <View testID="tape-picture" accessible role="img" aria-label={spoken} style={useStyles().sheet}>
      <SceneView
        width={TAPE_PICTURE.width * textScale}
        height={TAPE_PICTURE.height * textScale}
        build={(measure) => layOutTapePicture(picture, caption, textScale, measure)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  sheet: { marginHorizontal: GUTTER / 3, marginTop: 4, borderRadius: RADIUS, backgroundColor: colors.sheet },
}));
