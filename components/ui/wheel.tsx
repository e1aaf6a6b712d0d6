import { memo, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { useWheelScroll } from '@/hooks/use-wheel-scroll';
import { radioKeys, radioTabIndex } from './radio-keys';
import { Tap } from './tap';
import { Text } from './text';
import { TextScaleLimit, themedStyles, TOUCH, useTheme } from './theme';

export type WheelOption = { id: string; label: string; isDim?: boolean };

type Props = {
  label: string;
  options: readonly WheelOption[];
  value: string;
  onChange(id: string): void;
  /** The least width, at normal text size. */
  width?: number;
  isWords?: boolean;
};

const NARROW = 66;
/** Any larger and the wheels would leave nothing on a small phone to scroll the page by. */
export const WHEEL_TEXT_LIMIT = 1.5;
const rowHeightAt = (textScale: number) => Math.max(TOUCH, Math.round(40 * textScale));

type RowProps = WheelOption & { isChosen: boolean; isWords: boolean; onChange(id: string): void };

const Row = memo(function Row({ id, label, isDim, isChosen, isWords, onChange }: RowProps) {
  const styles = useStyles();
  const variant = isWords || label.length > 6 ? 'strong' : 'figure';
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      tabIndex={radioTabIndex(isChosen)}
      onPress={() => onChange(id)}
      look={styles.row}
    >
      <Text
        variant={isDim && !isChosen ? 'small' : variant}
        tone={isChosen ? 'ink' : 'muted'}
        numberOfLines={2}
        style={styles.centered}
      >
        {label}
      </Text>
    </Tap>
  );
});

function SizedWheel({ label, options, value, onChange, width = NARROW, isWords = false }: Props) {
  const styles = useStyles();
  const { textScale } = useTheme();
  const rowHeight = rowHeightAt(textScale);
  const index = options.findIndex(({ id }) => id === value);
  const onIndex = (next: number) => onChange(options[next]?.id ?? value);
  const scroll = useWheelScroll(index, options.length, rowHeight, onIndex);
  const size = useMemo(() => ({ flexBasis: width * textScale, flexGrow: width }), [width, textScale]);
  return (
    <View style={[styles.wheel, size]}>
      <Text aria-hidden variant="label" tone="muted" style={styles.heading}>
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        style={styles.window}
        {...radioKeys(index, options.length, onIndex)}
      >
        <View style={styles.cursor} />
        <ScrollView
          {...scroll}
          nestedScrollEnabled
          snapToInterval={rowHeight}
          decelerationRate="fast"
          scrollEventThrottle={16}
          scrollsToTop={false}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.track}
        >
          {options.map((option) => (
            <Row
              key={option.id}
              {...option}
              isChosen={option.id === value}
              isWords={isWords}
              onChange={onChange}
            />
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

/** Three rows show. It turns by drag, tap, mouse wheel, arrow keys or screen reader. */
export const Wheel = (props: Props) => (
  <TextScaleLimit most={WHEEL_TEXT_LIMIT}>
    <SizedWheel {...props} />
  </TextScaleLimit>
);

const useStyles = themedStyles(({ colors, textScale }) => {
  const height = rowHeightAt(textScale);
  return {
    wheel: { flexShrink: 1, backgroundColor: colors.sheet },
    heading: { textAlign: 'center', paddingVertical: 2, backgroundColor: colors.ground },
    window: { height: 3 * height },
    cursor: {
      position: 'absolute',
      top: height,
      left: 0,
      right: 0,
      height,
      backgroundColor: colors.accentWash,
      borderColor: colors.accent,
      borderTopWidth: 2,
      borderBottomWidth: 2,
    },
    track: { paddingVertical: height },
    row: { height, paddingHorizontal: 3 },
    centered: { textAlign: 'center', userSelect: 'none' },
  };
});
