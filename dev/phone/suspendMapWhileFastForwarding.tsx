import type { MapRenderer, MapViewProps } from '@downwind/mobile/src/services/MapRenderer';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PhoneStore } from './phoneStore';

/** Drawing the map costs far more than simulating a second, so `runFor` skips its frames. */
export function suspendMapWhileFastForwarding(
  renderer: MapRenderer,
  store: PhoneStore,
): MapRenderer {
  const SuspendableMapView = memo(
    function SuspendableMapView(props: { mapProps: MapViewProps; isSuspended: boolean }) {
      return <renderer.MapView {...props.mapProps} />;
    },
    (_previousProps, props) => props.isSuspended,
  );

  function MapView(props: MapViewProps): ReactElement {
    const isFastForwarding = useStore(store, (state) => state.isFastForwarding);
    return <SuspendableMapView mapProps={props} isSuspended={isFastForwarding} />;
  }

  return { MapView };
}
