import BatteryFull from 'lucide-react-native/icons/battery-full';
import Navigation from 'lucide-react-native/icons/navigation';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactElement } from 'react';

import { usePhoneState } from './PhoneContext';

function formatTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString('en-GB', { hour: '2-digit', minute: '2-digit' });
}

/** Like iOS, it draws the time on a blue pill while an app uses background location. */
export function StatusBar(): ReactElement {
  const time = usePhoneState((state) => formatTime(Date.now() + state.world.clockOffsetMs));
  const isBackgroundOn = usePhoneState((state) => state.isBackgroundLocationOn);
  const isAirplaneMode = usePhoneState((state) => state.settings.isAirplaneMode);
  return (
    <div className="status-bar">
      <span className={isBackgroundOn ? 'locating' : undefined}>
        {time}
        {isBackgroundOn && (
          <Navigation size={12} fill="currentColor" role="img" aria-label="Background location" />
        )}
      </span>
      <span>
        {isAirplaneMode ? (
          <Plane size={16} fill="currentColor" />
        ) : (
          <Signal size={17} strokeWidth={3} />
        )}
        <BatteryFull size={22} />
      </span>
    </div>
  );
}
