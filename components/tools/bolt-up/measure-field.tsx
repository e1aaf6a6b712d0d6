import { Field, TAPE_KEYBOARD } from '@/components/ui/field';
import { useUnit } from '@/hooks/use-display';
import { useSettledError } from '@/hooks/use-settled';
import { toField, toParam, unitOf, type Measure, type Setup } from '@/lib/tools/bolt-up/setup';

type Props = { label: string; measure: Measure; setup: Setup; error?: string; onChange(param: string): void };

/** A number of the setup, typed in the unit that is shown. */
export function MeasureField({ label, measure, setup, error, onChange }: Props) {
  const unit = useUnit();
  const param = setup[measure] ?? '';
  return (
    <Field
      label={`${label}, ${unitOf(measure, unit)}`}
      value={toField(measure, param, unit)}
      onChangeText={(typed) => onChange(toParam(measure, typed, unit))}
      keyboardType={measure === 'stress' || measure === 'torque' ? 'decimal-pad' : TAPE_KEYBOARD}
      error={useSettledError(param, error)}
    />
  );
}
