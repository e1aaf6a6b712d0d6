import { View } from 'react-native';
import { radioKeys, radioTabIndex } from './radio-keys';
import { Tap } from './tap';
import { Text } from './text';
import { GUTTER, RADIUS, themedStyles } from './theme';

type Props<Id extends string | number> = {
  label: string;
  options: readonly { id: Id; label: string }[];
  value: NoInfer<Id>;
  onChange(id: NoInfer<Id>): void;
};

export function Segments<Id extends string | number>({ label, options, value, onChange }: Props<Id>) {
  const styles = useStyles();
  const index = options.findIndex(({ id }) => id === value);
  const keys = radioKeys(index, options.length, (next) => onChange(options[next]?.id ?? value));
  return (
    <View role="radiogroup" aria-label={label} style={styles.group} {...keys}>
      {options.map(({ id, label: text }) => (
        <Tap
          key={id}
          role="radio"
          aria-checked={id === value}
          tabIndex={radioTabIndex(id === value)}
          onPress={() => onChange(id)}
          look={[styles.segment, id === value && styles.chosen]}
          pressedLook={id === value ? styles.chosen : undefined}
        >
          <Text variant="strong" tone={id === value ? 'sheet' : 'ink'}>
            {text}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

export function LabeledSegments<Id extends string | number>(props: Props<Id>) {
  return (
    <View style={useStyles().labeled}>
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <Segments {...props} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  labeled: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 8 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexGrow: 1,
    flexShrink: 1,
    gap: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.outline,
    overflow: 'hidden',
  },
  segment: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 6, backgroundColor: colors.sheet },
  chosen: { backgroundColor: colors.ink },
}));
