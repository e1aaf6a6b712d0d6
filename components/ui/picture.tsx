import { Image } from 'react-native';

export type PictureProps = { asset: number; size: number };

/** A square, bundled picture that only decorates. */
export const Picture = ({ asset, size }: PictureProps) => (
  <Image aria-hidden alt="" source={asset} style={{ width: size, height: size }} />
);
