import { useState } from 'react';
import { View } from 'react-native';
import { UnconfirmedMark } from '@/components/figures/value-row';
import { Button, ButtonRow } from '@/components/ui/button';
import { useRowStyles } from '@/components/ui/group';
import { LiveRows } from '@/components/ui/live-rows';
import { Notes } from '@/components/ui/notes';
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

function Findings({ notes, results, caveats }: Answer) {
  const [opened, setOpened] = useState({ results, count: PAGE });
  const count = opened.results === results ? opened.count : PAGE;
  return (
    <>
      <Notes notes={notes} />
      {results.slice(0, count).map((result, place) => (
        <ResultRow key={place} {...result()} />
      ))}
      {results.length > count && (
        <ButtonRow>
          <Button label="Show more" onPress={() => setOpened({ results, count: count + PAGE })} />
        </ButtonRow>
      )}
      <Notes notes={caveats} />
    </>
  );
}

const renderFindings = (answer: Answer) => <Findings {...answer} />;

/** All of this lies under the keyboard, so a keystroke paints the count alone and the rest catches up. */
export const IdentifyResults = ({ answer }: { answer: Answer }) => (
  <LiveRows rows={[answer]} inView={0} render={renderFindings} />
);
