import { useLocalSearchParams } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuideButtons, GuideWords, StartOver } from '@/components/tools/bolt-up/guide';
import { SceneView } from '@/components/ui/scene-view';
import { Screen } from '@/components/ui/screen';
import { themedStyles } from '@/components/ui/theme';
import { useAwake } from '@/hooks/use-awake';
import { useGuidePlace, useWithRemembered } from '@/hooks/use-bolt-up';
import { useSizeLabel } from '@/hooks/use-display';
import { useRoom } from '@/hooks/use-room';
import { findItem, namesAnItem } from '@/lib/catalog/links';
import { sizeAndRating } from '@/lib/catalog/title';
import type { Item } from '@/lib/catalog/types';
import { layOutBoltRing } from '@/lib/drawing/bolt-ring';
import { flanges } from '@/lib/modules/flanges/catalog';
import { boltUpOf } from '@/lib/tools/bolt-up/bolt-up';
import { guideStop } from '@/lib/tools/bolt-up/guide';
import { setupFrom, type Setup } from '@/lib/tools/bolt-up/setup';
import { NoSuchItem } from './dead-ends';

/** The words and the buttons, upright. */
const PANEL_HEIGHT = 246;

function Guide({ item, setup }: { item: Item; setup: Setup }) {
  useAwake();
  const styles = useStyles();
  const { width, height, isLandscape } = useRoom();
  const { bottom } = useSafeAreaInsets();
  const boltUp = boltUpOf(item, setup);
  const { order } = boltUp.sequence;
  const { stop, goTo } = useGuidePlace(item, boltUp.sequence);
  const now = guideStop(boltUp.sequence, stop);
  const side = Math.round(
    isLandscape ? Math.min(height, width / 2) : Math.min(width, Math.max(height - PANEL_HEIGHT, 220)),
  );
  const ring = (
    <View
      testID="bolt-ring"
      accessible
      role="img"
      aria-label={now ? `Bolt ${now.bolt} is lit: ${now.where}` : 'Every bolt is done'}
    >
      <SceneView
        width={side}
        height={side}
        build={(measure) => layOutBoltRing(order, side, measure, now ?? { done: order })}
      />
    </View>
  );
  return (
    <Screen
      title="Bolt by bolt"
      subtitle={`${sizeAndRating(item.choice, useSizeLabel())}, ${order.length} bolts`}
      buttons={now && stop > 0 && <StartOver onConfirm={() => goTo(0)} />}
    >
      <View style={[styles.panes, { paddingBottom: bottom }]}>
        {isLandscape && ring}
        <View style={styles.panel}>
          <ScrollView tabIndex={0}>
            {!isLandscape && ring}
            <GuideWords now={now} boltUp={boltUp} />
          </ScrollView>
          <GuideButtons
            canGoBack={stop > 0}
            isDone={!now}
            onBack={() => goTo(stop - 1)}
            onNext={() => goTo(now ? stop + 1 : 0)}
          />
        </View>
      </View>
    </Screen>
  );
}

export function TightenScreen() {
  const params = useLocalSearchParams();
  const setup = useWithRemembered(setupFrom(params));
  const item = namesAnItem(flanges, params) ? findItem(flanges, params) : undefined;
  return item ? <Guide item={item} setup={setup} /> : <NoSuchItem catalog={flanges} />;
}

const useStyles = themedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.sheet },
  panel: { flex: 1 },
}));
