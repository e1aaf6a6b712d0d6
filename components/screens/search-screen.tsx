import { HitRow, Suggestions, ToolRow } from '@/components/lists/search-rows';
import { Button, ButtonRow } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Field } from '@/components/ui/field';
import { LiveRows } from '@/components/ui/live-rows';
import { Message } from '@/components/ui/message';
import { Notes } from '@/components/ui/notes';
import { Screen } from '@/components/ui/screen';
import { useSearch } from '@/hooks/use-search';
import { NO_ANSWER, readingOf } from '@/lib/search/answer';
import type { Hit } from '@/lib/search/kinds';

const EXAMPLES = ['6 150 wn', 'sch 40 2', '6" 300# gate RTJ', '8x6 red tee', 'DN80 sch40', 'studs 8 300'];
const ROWS_IN_VIEW = 2;

const renderHit = (hit: Hit) => <HitRow hit={hit} testID="search-result" />;

function Examples({ onPick }: { onPick(text: string): void }) {
  return (
    <Message title="Type, or paste a line from a material list">
      <ButtonRow>
        {EXAMPLES.map((example) => (
          <Button key={example} label={example} onPress={() => onPick(example)} />
        ))}
      </ButtonRow>
    </Message>
  );
}

/** Apart from the screen, so that a keystroke leaves the bar and the scroll view alone. */
function LiveSearch() {
  const { text, setText, answer } = useSearch();
  const { hits, tools, suggestions, notes, message } = answer ?? NO_ANSWER;
  return (
    <>
      <Field
        label="Size, class or schedule, and type"
        role="searchbox"
        value={text}
        onChangeText={setText}
        autoFocus
        enterKeyHint="search"
        clearButtonMode="always"
        hint={answer && readingOf(answer)}
      />
      {!answer && <Examples onPick={setText} />}
      {notes.length > 0 && <Notes notes={notes} />}
      {answer && hits.length + tools.length === 0 && (
        <Message title="No match — try '6 150 wn' or 'sch 40 2'" text={message} />
      )}
      {suggestions.length > 0 && <Suggestions hits={suggestions} />}
      {tools.map((link, place) => (
        <ToolRow key={place} link={link} />
      ))}
      <LiveRows rows={hits} inView={ROWS_IN_VIEW} render={renderHit} />
    </>
  );
}

export function SearchScreen() {
  return (
    <Screen title="Search">
      <Column>
        <LiveSearch />
      </Column>
    </Screen>
  );
}
