import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/mark.png')}
      aria-hidden
      style={{ width: size, height: size }}
    />
  );
}
