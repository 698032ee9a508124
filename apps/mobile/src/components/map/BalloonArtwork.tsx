import {
  BALLOON_HEIGHT,
  BALLOON_WIDTH,
  getBalloonPaths,
  type BalloonPalette,
} from '@downwind/core/map';
import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

interface BalloonArtworkProps {
  height: number;
  palette: BalloonPalette;
  /** SVG elements drawn over the balloon, in its view box. */
  children?: ReactNode;
}

export function BalloonArtwork({ height, palette, children }: BalloonArtworkProps): ReactElement {
  return (
    <Svg
      width={(height * BALLOON_WIDTH) / BALLOON_HEIGHT}
      height={height}
      viewBox={`0 0 ${BALLOON_WIDTH} ${BALLOON_HEIGHT}`}
    >
      {getBalloonPaths(palette).map((path, index) => (
        <Path key={index} {...path} strokeLinejoin="round" />
      ))}
      {children}
    </Svg>
  );
}
