import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { PHONE_READY_EVENT, type SimulatedPhone } from '../phone/Simulator';
import { BalloonCard } from './BalloonCard';
import { LocationCard, NetworkCard, TimeCard } from './conditionCards';
import { DeviceCard } from './DeviceCard';
import { MovementCard } from './MovementCard';
import { OutputCard } from './OutputCard';
import { PhoneContext } from './PhoneContext';
import { PhoneFrame, type Appearance } from './PhoneFrame';
import { StatusBar } from './StatusBar';

export function SimulatorPage(): ReactElement {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<SimulatedPhone | null>(null);
  const [launchCount, setLaunchCount] = useState(0);
  const [appearance, setAppearance] = useState<Appearance>({
    orientation: 'portrait',
    colorScheme: 'light',
  });

  useEffect(() => {
    const connectPhone = (): void => setPhone(iframeRef.current?.contentWindow?.phone ?? null);
    addEventListener(PHONE_READY_EVENT, connectPhone);
    return () => removeEventListener(PHONE_READY_EVENT, connectPhone);
  }, []);

  function restartApp(): void {
    setPhone(null);
    setLaunchCount(launchCount + 1);
  }

  return (
    <PhoneContext value={phone}>
      <main className="page">
        <PhoneFrame key={launchCount} ref={iframeRef} {...appearance}>
          {phone && <StatusBar />}
        </PhoneFrame>
        <aside className="panel">
          <h1>Downwind simulator</h1>
          <p className="hint">
            {phone
              ? 'Crew: open the demo balloon’s link, then tap Go to balloon. Pilot: tap Share position.'
              : 'Starting the app…'}
          </p>
          {phone && (
            <div className="columns">
              <div>
                <BalloonCard />
                <MovementCard />
                <TimeCard />
                <OutputCard />
              </div>
              <div>
                <NetworkCard />
                <LocationCard />
                <DeviceCard
                  appearance={appearance}
                  onAppearanceChange={setAppearance}
                  onRestart={restartApp}
                />
              </div>
            </div>
          )}
        </aside>
      </main>
    </PhoneContext>
  );
}
