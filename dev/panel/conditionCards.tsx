import Clock from 'lucide-react-native/icons/clock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';

import { Action, Card } from './controls';
import { usePhoneState, useSimulator } from './PhoneContext';
import { SettingChoice, SettingToggle } from './settingControls';

const TIME_SCALES = [1, 5, 20].map((scale) => [scale, `${scale}×`] as const);
const TIME_JUMPS = [
  [60, '+1 min'],
  [10 * 60, '+10 min'],
  [3.5 * 3600, '+3 h 30'],
  [4 * 3600, '+4 h'],
] as const;
const CONDITIONS = [
  ['up', 'Up'],
  ['stalled', 'Stalled'],
  ['down', 'Down'],
] as const;
const PERMISSIONS = [
  ['undetermined', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
] as const;
const ACCURACIES_M = [4, 40, 200].map((accuracyM) => [accuracyM, `${accuracyM} m`] as const);

export function TimeCard(): ReactElement {
  const { skipTime } = useSimulator();
  return (
    <Card title="Time" icon={Clock} status="App and server">
      <SettingChoice label="Speed" name="timeScale" choices={TIME_SCALES} />
      <div className="actions">
        {TIME_JUMPS.map(([durationS, label]) => (
          <Action key={label} label={label} onClick={() => skipTime(durationS)} />
        ))}
      </div>
    </Card>
  );
}

export function NetworkCard(): ReactElement {
  return (
    <Card title="Network and storage" icon={Wifi}>
      <SettingToggle label="Airplane mode" name="isAirplaneMode" />
      <SettingChoice label="Server" name="relay" choices={CONDITIONS} />
      <SettingChoice label="Route server" name="routeServer" choices={CONDITIONS} />
      <SettingChoice label="Region download" name="regionTransfer" choices={CONDITIONS} />
      <SettingToggle label="Storage full" name="isDiskFull" />
    </Card>
  );
}

export function LocationCard(): ReactElement {
  const isBackgroundOn = usePhoneState((state) => state.isBackgroundLocationOn);
  return (
    <Card
      title="Location"
      icon={LocateFixed}
      status={`Background use ${isBackgroundOn ? 'on' : 'off'}`}
    >
      <SettingChoice label="While using" name="foreground" choices={PERMISSIONS} />
      <SettingChoice label="Always" name="background" choices={PERMISSIONS} />
      <SettingChoice label="Accuracy" name="accuracyM" choices={ACCURACIES_M} />
      <div className="pairs">
        <SettingToggle label="Services" name="areServicesEnabled" />
        <SettingToggle label="Precise" name="isPrecise" />
        <SettingToggle label="GPS signal" name="hasGps" />
        <SettingToggle label="Altitude" name="hasAltitude" />
      </div>
    </Card>
  );
}
