import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { Suspense, use, type ReactElement } from 'react';

import type { MapRenderer, MapViewProps } from '../../services/MapRenderer';
import { MapboxView } from './MapboxView';

async function configureSdk(accessToken: string): Promise<void> {
  // On Android, switching telemetry off creates a map view, which throws without a token.
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

/** The SDK starts with the first map, so a background task with no screen never starts it. */
export function createMapboxRenderer(accessToken: string): MapRenderer {
  let sdkConfiguration: Promise<void> | undefined;
  const getSdkConfiguration = (): Promise<void> => (sdkConfiguration ??= configureSdk(accessToken));

  function ConfiguredMapView(props: MapViewProps): ReactElement {
    use(getSdkConfiguration());
    return <MapboxView {...props} />;
  }

  function MapView(props: MapViewProps): ReactElement {
    return (
      <Suspense>
        <ConfiguredMapView {...props} />
      </Suspense>
    );
  }

  return { MapView };
}
