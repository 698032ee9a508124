import { BALLOON_HEIGHT, BALLOON_PALETTES, BALLOON_WIDTH, MAP_COLORS } from '@downwind/core/map';
import type { LatLon } from '@downwind/routing';
import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { MapMarker } from '../../services/MapRenderer';
import { dayTheme } from '../../theme';
import { BalloonArtwork } from './BalloonArtwork';
import { GLIDE_DURATION_MS } from './camera';

type BalloonStatus = 'live' | 'stale' | 'landed';
type OwnMarkerKind = 'dot' | 'vehicle';

interface MapBalloon extends LatLon {
  status: BalloonStatus;
}

interface MapOwnPosition extends LatLon {
  headingDeg?: number | null;
}

type MarkerImage = Pick<MapMarker, 'image' | 'imageId' | 'width' | 'height' | 'anchor'>;

// Markers carry a white outline, so they look the same by day and by night.
const { surface: WHITE, ink: INK, primary: RED } = dayTheme.colors;
const BLUE = MAP_COLORS.day.route;
const BALLOON_SCALE = 0.9;

function defineBalloonImage(status: BalloonStatus, badge?: ReactNode): MarkerImage {
  const palette = BALLOON_PALETTES[status === 'stale' ? 'stale' : 'live'];
  return {
    imageId: `balloon-${status}`,
    image: (
      <BalloonArtwork height={BALLOON_HEIGHT * BALLOON_SCALE} palette={palette}>
        {badge}
      </BalloonArtwork>
    ),
    width: BALLOON_WIDTH * BALLOON_SCALE,
    height: BALLOON_HEIGHT * BALLOON_SCALE,
    anchor: 'bottom',
  };
}

/** `shapes` are drawn around the origin. */
function defineRoundImage(imageId: string, size: number, shapes: ReactNode): MarkerImage {
  return {
    imageId,
    image: (
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        {shapes}
      </Svg>
    ),
    width: size,
    height: size,
    anchor: 'center',
  };
}

const BALLOON_IMAGES: Record<BalloonStatus, MarkerImage> = {
  live: defineBalloonImage('live'),
  stale: defineBalloonImage('stale'),
  landed: defineBalloonImage(
    'landed',
    <>
      <Circle cx={38} cy={40} r={8.5} fill={INK} stroke={WHITE} strokeWidth={1.75} />
      <Path d="M34.6 35.5H42.6L40.8 38.3L42.6 41H36V44.8H34.6Z" fill={WHITE} />
    </>,
  ),
};

const OWN_POSITION_IMAGES: Record<OwnMarkerKind, MarkerImage> = {
  dot: defineRoundImage(
    'dot',
    40,
    <>
      <Circle r={19} fill={BLUE} fillOpacity={0.2} />
      <Circle r={8} fill={BLUE} stroke={WHITE} strokeWidth={3.5} />
    </>,
  ),
  vehicle: defineRoundImage(
    'vehicle',
    64,
    <>
      <Circle r={30} fill={INK} fillOpacity={0.06} />
      <Circle r={27.5} fill={INK} fillOpacity={0.1} />
      <Circle r={26} fill={WHITE} />
      <Path
        d="M0 -15L12 13L0 7L-12 13Z"
        fill={BLUE}
        stroke={BLUE}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>,
  ),
};

const BLOCKED_IMAGE = defineRoundImage(
  'blocked',
  28,
  <>
    <Circle r={12} fill={RED} stroke={WHITE} strokeWidth={2.5} />
    <Rect x={-7} y={-2} width={14} height={4} rx={1} fill={WHITE} />
  </>,
);

export interface MarkerContent {
  balloon?: MapBalloon | null;
  ownPosition?: MapOwnPosition | null;
  ownMarker?: OwnMarkerKind;
  blockedPoints?: readonly LatLon[];
}

/** Bottom first. */
export function createMarkers(content: MarkerContent, isMotionReduced: boolean): MapMarker[] {
  const { balloon, ownPosition, ownMarker = 'dot', blockedPoints = [] } = content;
  const glideMs = isMotionReduced ? 0 : GLIDE_DURATION_MS;
  const markers: MapMarker[] = [];
  if (ownPosition) {
    markers.push({
      ...OWN_POSITION_IMAGES[ownMarker],
      id: 'ownPosition',
      point: { lat: ownPosition.lat, lon: ownPosition.lon },
      glideMs,
      headingDeg: ownMarker === 'vehicle' ? (ownPosition.headingDeg ?? 0) : undefined,
    });
  }
  // A road is blocked just ahead of the vehicle, whose larger marker would hide the sign.
  for (const [index, point] of blockedPoints.entries()) {
    markers.push({ ...BLOCKED_IMAGE, id: `blocked-${index}`, point, glideMs: 0 });
  }
  if (balloon) {
    markers.push({
      ...BALLOON_IMAGES[balloon.status],
      id: 'balloon',
      point: { lat: balloon.lat, lon: balloon.lon },
      glideMs,
      pulseColor: balloon.status === 'live' && !isMotionReduced ? RED : undefined,
    });
  }
  return markers;
}
