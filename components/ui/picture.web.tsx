import type { PictureProps } from './picture';

/** The web's Image renders three times for each new picture. An asset here prints as its address. */
export const Picture = ({ asset, size }: PictureProps) => (
  <img alt="" src={String(asset)} width={size} height={size} draggable={false} />
);
