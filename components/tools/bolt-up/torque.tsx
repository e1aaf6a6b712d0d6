import { View } from 'react-native';
import { ValueRows, ValueTiles } from '@/components/figures/value-row';
import { Field } from '@/components/ui/field';
import { Group } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { Notes } from '@/components/ui/notes';
import { LabeledSegments } from '@/components/ui/segments';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/components/ui/theme';
import { useNotation } from '@/hooks/use-display';
import { useSettledError } from '@/hooks/use-settled';
import { TORQUE } from '@/lib/tools/bolt-up/bolt-up';
import { gradeOptions } from '@/lib/tools/bolt-up/grades';
import type { Setup } from '@/lib/tools/bolt-up/setup';
import type { Tightening } from '@/lib/tools/bolt-up/torque';
import {
  limitValue,
  nutFactorHints,
  stressReading,
  targetValue,
  TORQUE_NOTES,
  torqueReading,
} from '@/lib/tools/bolt-up/torque-values';
import { formatParts, formatReading } from '@/lib/units/reading';
import type { SetupProps } from './joint-contents';
import { MeasureField } from './measure-field';

function StressSteps({ tightening, onChange }: { tightening: Tightening; onChange(changed: Setup): void }) {
  const styles = useStyles();
  const notation = useNotation();
  const noTorque = tightening.method ? 'Over the limit' : '—';
  return (
    <View role="radiogroup" aria-label="Stress" style={styles.steps}>
      {tightening.steps.map(({ stressKsi, footPounds }) => {
        const isChosen = Math.abs(stressKsi - (tightening.target?.stressKsi ?? 0)) < 0.05;
        const { figure, unit } = formatParts(torqueReading(footPounds), notation);
        return (
          <Tap
            key={stressKsi}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange({ stress: String(stressKsi), torque: undefined })}
            look={[styles.step, isChosen && styles.chosen]}
          >
            <Text variant="label">{formatReading(stressReading(stressKsi), notation)}</Text>
            <Text testID={`torque-${stressKsi}`} variant="small" style={styles.centered}>
              {unit ? `${figure} ${unit}` : noTorque}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export function Torque({
  boltUp: { joint },
  tightening,
  setup,
  onChange,
}: SetupProps & { tightening: Tightening }) {
  const styles = useStyles();
  const { errors, grade } = tightening;
  const { k = '' } = setup;
  return (
    <>
      <Group title={TORQUE}>
        <StressSteps tightening={tightening} onChange={onChange} />
        <View style={styles.pair}>
          <View style={styles.half}>
            <MeasureField
              label="Stress"
              measure="stress"
              setup={setup}
              error={errors.stress}
              onChange={(stress) => onChange({ stress, torque: undefined })}
            />
          </View>
          <View style={styles.half}>
            <MeasureField
              label="Site’s torque"
              measure="torque"
              setup={setup}
              error={errors.torque}
              onChange={(torque) => onChange({ torque, stress: undefined })}
            />
          </View>
        </View>
        <ValueRows values={[targetValue(joint.bolt, tightening)]} />
        <Field
          label="Nut factor K"
          value={k}
          onChangeText={(typed) => onChange({ k: typed })}
          keyboardType="decimal-pad"
          error={useSettledError(k, errors.k)}
        />
        <ValueTiles values={nutFactorHints()} />
        <LabeledSegments
          label="Stud grade"
          options={gradeOptions()}
          value={grade}
          onChange={(id) => onChange({ grade: id })}
        />
        {errors.grade && <Message title={errors.grade} />}
        <ValueRows values={limitValue(tightening)} />
      </Group>
      <Notes notes={TORQUE_NOTES} />
    </>
  );
}

const useStyles = themedStyles(({ colors, textScale }) => ({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingVertical: 1,
    backgroundColor: colors.outline,
  },
  step: {
    flexGrow: 1,
    flexBasis: 60 * textScale,
    minHeight: 60,
    alignItems: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.sheet,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  centered: { textAlign: 'center' },
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1, flexBasis: 150 * textScale },
}));
