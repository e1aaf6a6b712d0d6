import type { TapePicture } from '@/lib/drawing/tape-pictures';
import type { Measure, PartName } from './measures';

/** Where to put the tape: a picture, the few words over it, and the same said in full. */
export type TapeGuide = { picture: TapePicture; caption: string; spoken: string };

const guide = (picture: TapePicture, caption: string, how: string): TapeGuide => ({
  picture,
  caption,
  spoken: `Drawing. ${how}`,
});

const GUIDES: Record<Measure, TapeGuide> = {
  length: guide(
    'valveLength',
    'Face to face',
    'Measure the valve face to face, raised faces included and gaskets left out.',
  ),
  bolts: guide('boltHoles', 'In one flange', 'Count the bolts or holes in one flange.'),
  od: guide('flangeOd', 'Edge to edge', 'Measure across the flange, edge to edge through its center.'),
  circle: guide(
    'boltCircle',
    'Opposite holes',
    'Measure from the center of a hole to the center of the one opposite.',
  ),
  chord: guide(
    'chord',
    'Center to center',
    'Measure straight from the center of a hole or stud to the center of the next.',
  ),
  thickness: guide(
    'thickness',
    'One flange',
    'Measure one flange at its rim, with or without its raised face.',
  ),
  stud: guide('stud', 'Over threads', 'Measure across a stud, over its threads.'),
  face: guide('raisedFace', 'Across the face', 'Measure across the raised face, through its center.'),
  wrap: guide('wrap', 'Once around', 'Wrap the tape once around the pipe, square to it.'),
  wall: guide('wall', 'At a cut end', 'Measure the wall at a square-cut end, clear of any bevel.'),
};
const PIPE_OD = guide(
  'pipeOd',
  'Edge to edge',
  'Measure across the outside of the pipe, through its center.',
);

export const tapeGuide = (part: PartName, measure: Measure) =>
  part === 'pipe' && measure === 'od' ? PIPE_OD : GUIDES[measure];
