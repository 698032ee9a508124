import type { MapSourceId } from '@downwind/core/map';
import type { Position } from 'geojson';
import { View } from 'react-native';

import type { MapMarker, MapRenderer, MapViewProps } from '../../src/services/MapRenderer';

/** Records the props of the map that rendered last. */
export class FakeMapRenderer implements MapRenderer {
  renderCount = 0;
  private lastProps: MapViewProps | null = null;

  readonly MapView = (props: MapViewProps) => {
    this.renderCount += 1;
    this.lastProps = props;
    return <View testID="map" />;
  };

  get props(): MapViewProps {
    if (!this.lastProps) throw new Error('No map has rendered');
    return this.lastProps;
  }

  getMarker(id: string): MapMarker | undefined {
    return this.props.markers.find((marker) => marker.id === id);
  }

  /** The positions of the first line in a source; empty if it has none. */
  getLine(sourceId: MapSourceId): Position[] {
    const geometry = this.props.sources[sourceId].features[0]?.geometry;
    return geometry?.type === 'LineString' ? geometry.coordinates : [];
  }

  /** The part of the route that is drawn. */
  getRouteLine(): Position[] {
    return this.joinLines('routeNear', 'routeFar');
  }

  getFlightPathLine(): Position[] {
    return this.joinLines('flightPathHistory', 'flightPathRecent');
  }

  /** Call inside `act`. */
  simulateUserPan(): void {
    this.props.onUserPan();
  }

  private joinLines(firstId: MapSourceId, secondId: MapSourceId): Position[] {
    const firstLine = this.getLine(firstId);
    return [...firstLine, ...this.getLine(secondId).slice(firstLine.length > 0 ? 1 : 0)];
  }
}
