import { memo } from 'react';
import { View } from 'react-native';
import { UnconfirmedMark } from '@/components/figures/value-row';
import { Column } from '@/components/ui/column';
import { Field, TAPE_KEYBOARD } from '@/components/ui/field';
import { useRowStyles } from '@/components/ui/group';
import { LiveRows } from '@/components/ui/live-rows';
import { Message } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { LabeledSegments } from '@/components/ui/segments';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useNotation, useSizeLabel, useUnit } from '@/hooks/use-display';
import { useIdentify } from '@/hooks/use-identify';
import { optionsOf } from '@/lib/catalog/axes';
import { itemLink } from '@/lib/catalog/links';
import { itemTitle } from '@/lib/catalog/title';
import { isUnconfirmed } from '@/lib/figures/wording';
import { valves } from '@/lib/modules/valves/catalog';
import { lengthValue } from '@/lib/modules/valves/length';
import { TYPE_LABELS } from '@/lib/modules/valves/patterns';
import { valveParams } from '@/lib/parts/valve';
import type { Match } from '@/lib/tools/identify/identify';
import { ANY } from '@/lib/tools/identify/identify-form';
import { exactInches, formatReading, roundedFraction } from '@/lib/units/reading';

const TYPES = optionsOf({ [ANY]: 'Any', ...TYPE_LABELS });
const ENDS = optionsOf({ [ANY]: 'Any', RF: 'RF', RTJ: 'RTJ', BW: 'BW', FF: 'FF' });
const EXAMPLES = { in: `For example 15 7/8, 1' 3-7/8" or 403 mm`, mm: 'For example 403, or 15 7/8"' };

const MatchRow = memo(function MatchRow({ valve, flange }: Omit<Match, 'off'>) {
  const styles = useRowStyles();
  const notation = useNotation();
  const choice = valveParams(valve);
  const length = lengthValue(valve);
  const drilling = flange
    ? ` · ${flange.bolt_count} bolts · OD ${formatReading(roundedFraction(flange.od), notation)}`
    : '';
  return (
    <LinkTap testID="identify-result" href={itemLink(valves, choice)} look={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{itemTitle(valves, choice, useSizeLabel())}</Text>
        <Text variant="small" tone="muted">
          {`${length.label} ${formatReading(length.reading, notation)}${drilling}`}
        </Text>
      </View>
      {isUnconfirmed(length) && <UnconfirmedMark />}
    </LinkTap>
  );
});

const renderMatch = ({ valve, flange }: Match) => <MatchRow valve={valve} flange={flange} />;

function Verdict({ clues, matches, advice }: ReturnType<typeof useIdentify>) {
  if (!clues)
    return (
      <Message
        title="Measure the valve alone"
        text="Face to face, raised faces included and gaskets left out. On an angle valve, center to face."
      />
    );
  if (matches.length === 0)
    return (
      <Message
        title="No valve matches"
        text="Check the unit, and that the gaskets are left out. Socket-weld, threaded and control valves have no B16.10 length, and some patterns are not in this app's data."
      />
    );
  const title = matches.length === 1 ? '1 valve fits' : `${matches.length} valves fit. To tell them apart:`;
  return <Message title={title} text={advice.join('\n') || undefined} />;
}

export function IdentifyScreen() {
  const state = useIdentify();
  const { form, setter, clues, errors, matches } = state;
  const unit = useUnit();
  const notation = useNotation();
  return (
    <Screen title="Identify a valve">
      <Column>
        <Field
          label="Measured length"
          autoFocus
          value={form.length}
          onChangeText={setter('length')}
          keyboardType={TAPE_KEYBOARD}
          error={errors.length}
          hint={
            clues
              ? `Read as ${formatReading(exactInches(clues.length, 3), notation)}. Valves that fit: ${matches.length}`
              : EXAMPLES[unit]
          }
        />
        <View style={{ flexDirection: 'row' }}>
          <View style={{ flex: 1 }}>
            <Field
              label="Bolts in one flange"
              placeholder="Any"
              value={form.boltCount}
              onChangeText={setter('boltCount')}
              keyboardType="number-pad"
              error={errors.boltCount}
            />
          </View>
          <View style={{ flex: 1 }}>
            <Field
              label="Flange OD"
              placeholder="Any"
              value={form.flangeOd}
              onChangeText={setter('flangeOd')}
              keyboardType={TAPE_KEYBOARD}
              error={errors.flangeOd}
            />
          </View>
        </View>
        <LabeledSegments label="Type" options={TYPES} value={form.type} onChange={setter('type')} />
        <LabeledSegments label="Ends" options={ENDS} value={form.ends} onChange={setter('ends')} />
        <Verdict {...state} />
        <LiveRows rows={matches} inView={1} render={renderMatch} />
      </Column>
    </Screen>
  );
}
