import { useState } from 'react';
import { View } from 'react-native';
import { UnconfirmedMark } from '@/components/figures/value-row';
import { Button, ButtonRow } from '@/components/ui/button';
import { useRowStyles } from '@/components/ui/group';
import { LiveRows } from '@/components/ui/live-rows';
import { LinkTap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import type { Result } from '@/lib/tools/identify/finder';
import type { Answer } from '@/lib/tools/identify/identify';

const PAGE = 20;

function ResultRow({ title, figures, link, isUnconfirmed }: Result) {
  const styles = useRowStyles();
  return (
    <LinkTap testID="identify-result" href={link} look={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {figures}
        </Text>
      </View>
      {isUnconfirmed && <UnconfirmedMark />}
    </LinkTap>
  );
}

const renderResult = (result: () => Result) => <ResultRow {...result()} />;

export function IdentifyResults({ results }: Pick<Answer, 'results'>) {
  const [opened, setOpened] = useState({ results, count: PAGE });
  const count = opened.results === results ? opened.count : PAGE;
  return (
    <>
      <LiveRows rows={results.slice(0, PAGE)} inView={1} render={renderResult} />
      {results.slice(PAGE, count).map((result, place) => (
        <ResultRow key={place} {...result()} />
      ))}
      {results.length > count && (
        <ButtonRow>
          <Button label="Show more" onPress={() => setOpened({ results, count: count + PAGE })} />
        </ButtonRow>
      )}
    </>
  );
}
