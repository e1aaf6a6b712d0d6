import { Group } from '@/components/ui/group';
import { LabeledSegments } from '@/components/ui/segments';
import { optionsOf } from '@/lib/catalog/axes';
import { IN_THE_JOINT, type BoltUp } from '@/lib/tools/bolt-up/bolt-up';
import { insertOf, INSERTS, WASHER_COUNTS } from '@/lib/tools/bolt-up/contents';
import type { Setup } from '@/lib/tools/bolt-up/setup';
import { MeasureField } from './measure-field';

export type SetupProps = { boltUp: BoltUp; setup: Setup; onChange(changed: Setup): void };

const ASKED = [
  ['thickness', 'Its thickness, face to face'],
  ['laps', 'Both laps together'],
  ['washer', 'One washer’s thickness'],
] as const;

export function JointContents({ boltUp: { asks }, setup, onChange }: SetupProps) {
  return (
    <Group title={IN_THE_JOINT}>
      <LabeledSegments
        label="Between the flanges"
        options={optionsOf(INSERTS)}
        value={insertOf(setup)}
        onChange={(insert) =>
          onChange({ insert: insert === 'none' ? undefined : insert, thickness: undefined })
        }
      />
      <LabeledSegments
        label="Washers under"
        options={optionsOf(WASHER_COUNTS)}
        value={setup.washers || '0'}
        onChange={(washers) => onChange({ washers: washers === '0' ? undefined : washers })}
      />
      {ASKED.map(
        ([measure, label]) =>
          asks[measure] && (
            <MeasureField
              key={measure}
              label={label}
              measure={measure}
              setup={setup}
              error={asks[measure].error}
              onChange={(param) => onChange({ [measure]: param })}
            />
          ),
      )}
    </Group>
  );
}
