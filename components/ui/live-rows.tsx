import { Fragment, useDeferredValue, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

type Props<Row> = { rows: readonly Row[]; inView: number; render(row: Row): ReactNode };

/** Keyed by place, so that a keystroke rewrites the rows' text and mounts as little as it can. */
const rendered = <Row,>(rows: readonly Row[], render: Props<Row>['render']) =>
  rows.map((row, place) => <Fragment key={place}>{render(row)}</Fragment>);

/**
 * Results that change with each keystroke. The `inView` rows above the keyboard take the first frame; the
 * rest are hidden until they have caught up, so that a stale one is never seen.
 */
export function LiveRows<Row>({ rows, inView, render }: Props<Row>) {
  const later = useDeferredValue(rows);
  const rest = useMemo(() => rendered(later.slice(inView), render), [later, inView, render]);
  return (
    <>
      {rendered(rows.slice(0, inView), render)}
      <View style={later !== rows && { opacity: 0, pointerEvents: 'none' }}>{rest}</View>
    </>
  );
}
