import { memo, useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { ButtonRow } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { themedStyles } from '@/components/ui/theme';
import { Wheel } from '@/components/ui/wheel';
import { useSizeLabel } from '@/hooks/use-display';
import { optionLabel } from '@/lib/catalog/axes';
import type { Control } from '@/lib/catalog/controls';
import type { Axis } from '@/lib/catalog/types';

type OnTurn = (axis: Axis, value: string) => void;

const AxisControl = memo(function AxisControl({
  axis,
  value,
  values,
  ready,
  onTurn,
}: Control & { onTurn: OnTurn }) {
  const sizeLabel = useSizeLabel();
  const options = useMemo(
    () => values.map((id) => ({ id, label: optionLabel(axis, id, sizeLabel), isDim: !ready.includes(id) })),
    [axis, values, ready, sizeLabel],
  );
  const onChange = useCallback((id: string) => onTurn(axis, id), [axis, onTurn]);
  const props = { options, value, onChange };
  if (axis.control === 'segments') return <Segments label={axis.label} {...props} />;
  const label = axis.kind === 'size' ? `${axis.label} ${sizeLabel}` : axis.label;
  return <Wheel label={label} width={axis.width} isWords={axis.kind === 'word'} {...props} />;
});

export function Controls({ controls, onTurn }: { controls: Control[]; onTurn: OnTurn }) {
  const styles = useStyles();
  const render = (control: Control) => <AxisControl key={control.axis.id} {...control} onTurn={onTurn} />;
  const segments = controls.filter(({ axis, values }) => axis.control === 'segments' && values.length > 1);
  return (
    <>
      <View style={styles.wheels}>{controls.filter(({ axis }) => axis.control === 'wheel').map(render)}</View>
      {segments.length > 0 && <ButtonRow>{segments.map(render)}</ButtonRow>}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  wheels: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingVertical: 1,
    backgroundColor: colors.rule,
  },
}));
