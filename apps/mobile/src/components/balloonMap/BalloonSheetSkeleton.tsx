import type { ReactElement } from 'react';

import { radii, sizes } from '../../theme';
import { Skeleton } from '../../ui';

/** The shape of the balloon map's sheet. */
export function BalloonSheetSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={26} width="62%" />
      <Skeleton height={14} width="40%" />
      <Skeleton height={64} borderRadius={radii.lg} />
      <Skeleton height={sizes.control} borderRadius={radii.pill} />
      <Skeleton height={sizes.control} borderRadius={radii.pill} />
    </>
  );
}
