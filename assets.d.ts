declare module '*.svg' {
  import type { FC } from 'react';
  import type { SvgProps } from 'react-native-svg';

  const SvgComponent: FC<SvgProps>;
  export default SvgComponent;
}

declare module '*.mp3' {
  const assetId: number;
  export default assetId;
}

declare module '*.txt' {
  const assetId: number;
  export default assetId;
}
