import { useDeferredValue } from 'react';
import { Confidence } from '@/components/figures/confidence';
import { ValueRows } from '@/components/figures/value-row';
import { GoesWith } from '@/components/item/goes-with';
import { RatingAnswers } from '@/components/tools/rating-answers';
import { RatingControls } from '@/components/tools/rating-controls';
import { RatingPlot } from '@/components/tools/rating-plot';
import { Column } from '@/components/ui/column';
import { Group } from '@/components/ui/group';
import { Message } from '@/components/ui/message';
import { Notes } from '@/components/ui/notes';
import { Screen } from '@/components/ui/screen';
import { useRatings } from '@/hooks/use-ratings';
import { answerValues } from '@/lib/tools/ratings/answers';
import { materialKind } from '@/lib/tools/ratings/materials';
import { ratingNotes, tableValues, testValue } from '@/lib/tools/ratings/rating-table';
import { serviceOf, type Service } from '@/lib/tools/ratings/service';

/** What follows the answer. Each part names its own class, so it may catch up a frame later. */
function Details({ service }: { service: Service }) {
  const { material, class: pressureClass, unit } = service;
  const rated = { material, class: pressureClass, unit };
  const test = testValue(rated);
  const rows = tableValues(rated);
  return (
    <>
      <RatingPlot service={service} />
      <Group title="Hydrostatic test">
        <ValueRows values={[test]} />
      </Group>
      <GoesWith place={{ kind: 'Ratings', class: pressureClass }} />
      <Group title={`${material.material}, Class ${pressureClass}: greatest working pressure`}>
        <ValueRows values={rows} />
      </Group>
      <Confidence values={[...rows, test, ...answerValues(service)]} />
      <Notes notes={ratingNotes(rated)} />
    </>
  );
}

export function RatingsScreen() {
  const { form, linked, change, switchUnit } = useRatings();
  const { service, refusal } = serviceOf(form);
  const settled = useDeferredValue(service);
  return (
    <Screen title="Ratings" subtitle={service && materialKind(service.material)}>
      <Column>
        <RatingControls form={form} linked={linked} onChange={change} onUnit={switchUnit} />
        {refusal && <Message {...refusal} />}
        {service && <RatingAnswers service={service} form={form} onChange={change} />}
        {service && settled && <Details service={settled} />}
      </Column>
    </Screen>
  );
}
