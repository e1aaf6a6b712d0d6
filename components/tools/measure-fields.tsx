import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field, TAPE_KEYBOARD } from '@/components/ui/field';
import { GUTTER, themedStyles } from '@/components/ui/theme';
import type { IdentifyActions } from '@/hooks/use-identify';
import { useUnit } from '@/hooks/use-display';
import { fieldLabel, placeholderOf, type Measure, type PartName } from '@/lib/tools/identify/measures';

type Props = {
  part: PartName;
  measure: Measure;
  text: string;
  isFaulty: boolean;
  autoFocus: boolean;
  actions: IdentifyActions;
};

/** Too narrow to hold its fault's cause, which is said once, under the fields. */
export function MeasureField({ part, measure, text, isFaulty, autoFocus, actions }: Props) {
  return (
    <View style={useStyles().cell}>
      <Field
        label={fieldLabel(part, measure)}
        placeholder={placeholderOf(measure, useUnit())}
        value={text}
        error={isFaulty ? '' : undefined}
        aria-invalid={isFaulty}
        autoFocus={autoFocus}
        keyboardType={measure === 'bolts' ? 'number-pad' : TAPE_KEYBOARD}
        enterKeyHint="done"
        onChangeText={(entry) => actions.type(measure, entry)}
        onFocus={() => actions.focus(measure)}
        onBlur={actions.finish}
      />
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return <View style={useStyles().row}>{children}</View>;
}

/** Neighbors share most of a gutter, so that three fields fit across a small phone. */
const SHARED = (GUTTER * 2) / 3;

const useStyles = themedStyles(({ textScale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SHARED },
  cell: { flexGrow: 1, flexBasis: 24 + 80 * textScale, marginHorizontal: -SHARED },
}));
