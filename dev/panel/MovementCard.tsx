import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';

import type { Motion } from '../phone/phoneStore';
import { findNearestArea, type AreaName } from '../simulation/areas';
import { LANDING_CLIMB_RATE_MS } from '../simulation/flight';
import { Action, Card, Choice, type Choices } from './controls';
import { usePhoneState, useSimulator } from './PhoneContext';
import { SettingChoice, SettingToggle } from './settingControls';

const AREAS: Choices<AreaName> = [
  ['hesse', 'Hesse'],
  ['france', 'France'],
  ['canada', 'Canada'],
];
const SPEEDS_KMH = [30, 50, 100].map((speedKmh) => [speedKmh, `${speedKmh}`] as const);
const MOTION_LABELS: Record<Motion, string> = {
  parked: 'Parked',
  driving: 'Driving the route',
  leavingRoute: 'Leaving the route',
  walking: 'Walking',
  flying: 'In the basket',
};
const CLIMB_RATE_MS = 2;

export function MovementCard(): ReactElement {
  const simulator = useSimulator();
  const motion = usePhoneState((state) => state.motion);
  const isAirborne = usePhoneState((state) => state.flight?.isLanded === false);
  const area = usePhoneState((state) => findNearestArea(state.world.areas, state.position));

  async function moveToArea(nextArea: AreaName): Promise<void> {
    await simulator.movePhone(nextArea);
    await simulator.launchBalloon({ area: nextArea });
  }

  return (
    <Card title="Movement" icon={Car} status={MOTION_LABELS[motion]}>
      <Choice label="Area" value={area} choices={AREAS} onChange={moveToArea} />
      <div className="actions">
        <Action label="Drive" onClick={simulator.drive} />
        <Action
          label="Leave route"
          isDisabled={motion !== 'driving'}
          onClick={simulator.leaveRoute}
        />
        <Action label="Walk" onClick={simulator.walk} />
        <Action label="Park" onClick={simulator.park} />
      </div>
      <div className="actions">
        <Action label="Take off" onClick={() => simulator.fly({ area })} />
        <Action
          label={`Climb ${CLIMB_RATE_MS} m/s`}
          isDisabled={!isAirborne}
          onClick={() => simulator.setClimbRate(CLIMB_RATE_MS)}
        />
        <Action
          label="Land"
          isDisabled={!isAirborne}
          onClick={() => simulator.setClimbRate(LANDING_CLIMB_RATE_MS)}
        />
      </div>
      <SettingChoice label="Driving speed, km/h" name="drivingSpeedKmh" choices={SPEEDS_KMH} />
      <SettingToggle label="Drive and fly automatically" name="movesAutomatically" />
    </Card>
  );
}
