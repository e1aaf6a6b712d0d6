import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Announced } from '@/components/ui/announced';
import { BarButton, Button, ButtonRow } from '@/components/ui/button';
import { Message } from '@/components/ui/message';
import { Sheet } from '@/components/ui/sheet';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { GUTTER, RADIUS, themedStyles } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import { useRoom } from '@/hooks/use-room';
import type { BoltUp } from '@/lib/tools/bolt-up/bolt-up';
import { guideWords, type GuideStop } from '@/lib/tools/bolt-up/guide';

export function GuideWords({ now, boltUp }: { now: GuideStop | undefined; boltUp: BoltUp }) {
  const styles = useStyles();
  const notation = useNotation();
  if (!now)
    return (
      <Message title="All five passes are done" text="If any nut still turned, go round clockwise again." />
    );
  const { pass, torque, basis } = guideWords(now, boltUp, notation);
  return (
    <Announced words={`Bolt ${now.bolt}, ${torque}. ${now.where}`} style={styles.words}>
      <Text testID="guide-pass" variant="figure">
        {pass}
      </Text>
      <View style={styles.figures}>
        <Text testID="guide-bolt" variant="display">{`Bolt ${now.bolt}`}</Text>
        <Text testID="guide-torque" variant="display" tone="accent">
          {torque}
        </Text>
      </View>
      <Text>{now.where}</Text>
      <Text variant="small" tone="muted">
        {basis}
      </Text>
    </Announced>
  );
}

/** A glove's bounce must not skip a bolt, yet someone catching up can still tap along briskly. */
const BOUNCE_MS = 300;

type ButtonsProps = { canGoBack: boolean; isDone: boolean; onBack(): void; onNext(): void };

export function GuideButtons({ canGoBack, isDone, onBack, onNext }: ButtonsProps) {
  const styles = useStyles();
  const [isDeaf, setDeaf] = useState(false);
  useEffect(() => {
    if (!isDeaf) return;
    const timer = setTimeout(() => setDeaf(false), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isDeaf]);
  const once = (step: () => void) => () => {
    setDeaf(true);
    step();
  };
  const size = { minHeight: useRoom().isLandscape ? 88 : 112 };
  return (
    <View style={[styles.buttons, isDeaf && styles.deaf]}>
      <Tap
        aria-label="Back one bolt"
        disabled={!canGoBack}
        repeats
        onPress={once(onBack)}
        look={[styles.back, size, !canGoBack && styles.disabled]}
      >
        <Text variant="key">Back</Text>
      </Tap>
      <Tap repeats onPress={once(onNext)} look={[styles.next, size]} pressedLook={styles.pressed}>
        <Text variant={isDone ? 'key' : 'display'} tone="onAccent">
          {isDone ? 'Start over' : 'Next'}
        </Text>
      </Tap>
    </View>
  );
}

/** For a second joint of the same size. It asks first, since a glove could lose the place. */
export function StartOver({ onConfirm }: { onConfirm(): void }) {
  const [isAsking, setAsking] = useState(false);
  function confirm() {
    setAsking(false);
    onConfirm();
  }
  return (
    <>
      <BarButton icon="refresh" label="Start over" onPress={() => setAsking(true)} />
      {isAsking && (
        <Sheet title="Start over at the first bolt?" onClose={() => setAsking(false)}>
          <ButtonRow>
            <Button label="Keep my place" onPress={() => setAsking(false)} />
            <Button isMain label="Yes, start over" onPress={confirm} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { paddingHorizontal: GUTTER, paddingTop: 4 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: GUTTER },
  buttons: { flexDirection: 'row', gap: 6, padding: 6 },
  deaf: { pointerEvents: 'none' },
  back: { flex: 1, alignItems: 'center', borderRadius: RADIUS, borderWidth: 2, borderColor: colors.outline },
  next: { flex: 2.4, alignItems: 'center', borderRadius: RADIUS, backgroundColor: colors.accent },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
}));
