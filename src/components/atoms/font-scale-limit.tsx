import { useContext, type PropsWithChildren } from 'react';

import { FontScaleContext } from '@/styles/theme-context';

/** Limits the scale of all text in `children`, as AppText's `maxScale` does for one text. */
export function FontScaleLimit({ maxScale, children }: PropsWithChildren<{ maxScale: number }>) {
  const fontScale = Math.min(useContext(FontScaleContext), maxScale);
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
