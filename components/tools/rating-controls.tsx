import { View } from 'react-native';
import { Segments } from '@/components/ui/segments';
import { TextScaleLimit, themedStyles } from '@/components/ui/theme';
import { Wheel } from '@/components/ui/wheel';
import { CONTROL_TEXT_LIMIT } from '@/hooks/use-room';
import { rowsWith, type Form } from '@/lib/tools/ratings/form';
import { materialNames } from '@/lib/tools/ratings/materials';
import { ratedClasses } from '@/lib/tools/ratings/rating';
import { UNIT_OPTIONS } from '@/lib/tools/ratings/scales';
import type { Unit } from '@/lib/units/reading';

type WheelProps = { value: string; linked: string; onChange(changes: Partial<Form>): void };

function MaterialWheel({ value, linked, onChange }: WheelProps) {
  return (
    <Wheel
      label="Material"
      options={rowsWith(materialNames(), linked)}
      value={value}
      width={142}
      isWords
      onChange={(material) => onChange({ material })}
    />
  );
}

function ClassWheel({ value, linked, onChange }: WheelProps) {
  return (
    <Wheel
      label="Class"
      options={rowsWith(ratedClasses(), linked)}
      value={value}
      onChange={(id) => onChange({ class: id })}
    />
  );
}

type Props = { form: Form; linked: Form; onChange: WheelProps['onChange']; onUnit(unit: Unit): void };

export function RatingControls({ form, linked, onChange, onUnit }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <MaterialWheel value={form.material} linked={linked.material} onChange={onChange} />
      <ClassWheel value={form.class} linked={linked.class} onChange={onChange} />
      <View style={styles.units}>
        <TextScaleLimit most={CONTROL_TEXT_LIMIT}>
          <Segments label="Units" options={UNIT_OPTIONS} value={form.unit} onChange={onUnit} />
        </TextScaleLimit>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ textScale }) => ({
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 1 },
  units: {
    flexBasis: 108 * Math.min(textScale, CONTROL_TEXT_LIMIT),
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingTop: 20,
  },
}));
