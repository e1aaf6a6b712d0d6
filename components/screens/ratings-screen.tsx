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

/** Its props leave out what is typed, so a keystroke renders none of it. */
function ClassTables(rated: Pick<Service, 'material' | 'class' | 'unit'>) {
  return (
    <>
      <Group title="Hydrostatic test">
        <ValueRows values={[testValue(rated)]} />
      </Group>
      <GoesWith place={{ kind: 'Ratings', class: rated.class }} />
      <Group title={`${rated.material.material}, Class ${rated.class}: greatest working pressure`}>
        <ValueRows values={tableValues(rated)} />
      </Group>
    </>
  );
}

function Details({ service }: { service: Service }) {
  const { material, class: pressureClass, unit } = service;
  const rated = { material, class: pressureClass, unit };
  return (
    <>
      <RatingPlot service={service} />
      <ClassTables material={material} class={pressureClass} unit={unit} />
      <Confidence values={[...tableValues(rated), testValue(rated), ...answerValues(service)]} />
      <Notes notes={ratingNotes(rated)} />
    </>
  );
}

/** Each part names its own class, so it may follow the answer by a frame. */
const LaterDetails = ({ service }: { service: Service }) => <Details service={useDeferredValue(service)} />;

export function RatingsScreen() {
  const { form, linked, change, switchUnit } = useRatings();
  const { service, refusal } = serviceOf(form);
  return (
    <Screen title="Ratings" subtitle={service && materialKind(service.material)}>
      <Column>
        <RatingControls form={form} linked={linked} onChange={change} onUnit={switchUnit} />
        {refusal && <Message {...refusal} />}
        {service && <RatingAnswers service={service} form={form} onChange={change} />}
        {service && <LaterDetails service={service} />}
      </Column>
    </Screen>
  );
}
