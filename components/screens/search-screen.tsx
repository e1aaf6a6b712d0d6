import { memo } from 'react';
import { ItemLabel, useItemRowStyles } from '@/components/lists/item-label';
import { Button, ButtonRow } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Field } from '@/components/ui/field';
import { LiveRows } from '@/components/ui/live-rows';
import { Message } from '@/components/ui/message';
import { Screen } from '@/components/ui/screen';
import { LinkTap } from '@/components/ui/tap';
import { useAddRecent } from '@/hooks/use-lists';
import { useSearch } from '@/hooks/use-search';
import { itemLink } from '@/lib/catalog/links';
import type { Answer } from '@/lib/search/answer';
import type { Hit } from '@/lib/search/kinds';

const EXAMPLES = ['6 150 wn', 'sch 40 2', '6" 300# gate RTJ', '8x6 red tee', 'DN80 sch40'];

const ROWS_IN_VIEW = 4;
const NO_HITS: Hit[] = [];

const Result = memo(function Result({ catalog, item }: Hit) {
  const styles = useItemRowStyles();
  const addRecent = useAddRecent();
  const link = itemLink(catalog, item.choice);
  return (
    <LinkTap
      testID="search-result"
      href={link}
      onPress={() => addRecent(link)}
      look={[styles.row, styles.ruled]}
    >
      <ItemLabel catalog={catalog} choice={item.choice} isGap={item.isGap} />
    </LinkTap>
  );
});

const renderHit = (hit: Hit) => <Result {...hit} />;

const reading = ({ understood, ignored }: Answer) =>
  [
    understood.length > 0 && `Read as: ${understood.join(' · ')}`,
    ignored.length > 0 && `Does not apply: ${ignored.join(' · ')}`,
  ]
    .filter(Boolean)
    .join('\n');

export function SearchScreen() {
  const { text, setText, answer } = useSearch();
  return (
    <Screen title="Search">
      <Column>
        <Field
          label="Size, class or schedule, and type"
          role="searchbox"
          value={text}
          onChangeText={setText}
          autoFocus
          enterKeyHint="search"
          clearButtonMode="always"
          hint={answer && reading(answer)}
        />
        {!answer && (
          <Message title="Type, or paste a line from a material list">
            <ButtonRow>
              {EXAMPLES.map((example) => (
                <Button key={example} label={example} onPress={() => setText(example)} />
              ))}
            </ButtonRow>
          </Message>
        )}
        {answer?.hits.length === 0 && (
          <Message title="No match — try '6 150 wn' or 'sch 40 2'" text={answer.message} />
        )}
        <LiveRows rows={answer?.hits ?? NO_HITS} inView={ROWS_IN_VIEW} render={renderHit} />
      </Column>
    </Screen>
  );
}
