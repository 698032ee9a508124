import Balloon from 'lucide-react-native/icons/balloon';
import type { ReactElement } from 'react';

import { findNearestArea } from '../simulation/areas';
import type { BalloonState } from '../simulation/worldApi';
import { Action, Card, Toggle } from './controls';
import { usePhoneState, useSimulator } from './PhoneContext';

const MOVE_DISTANCE_M = 300;
const NORTH_DEG = 0;
const FINAL_DESCENT_PROGRESS = 0.99;

function describeBalloon(balloon: BalloonState | null): string {
  if (!balloon) return 'Not sharing';
  return balloon.isLanded ? 'Landed' : `Flying, ${Math.round(balloon.heightM)} m above ground`;
}

export function BalloonCard(): ReactElement {
  const simulator = useSimulator();
  const balloon = usePhoneState((state) => state.world.balloon);
  const area = usePhoneState((state) => findNearestArea(state.world.areas, state.position));
  const launchBalloon = (): unknown => simulator.launchBalloon({ area });

  return (
    <Card title="Demo balloon" icon={Balloon} status={describeBalloon(balloon)}>
      {balloon ? (
        <>
          <div className="actions">
            <Action
              isPrimary
              label="Open its link in the app"
              onClick={() => simulator.openUrl(balloon.link)}
            />
            <a className="action" href={balloon.link} target="_blank" rel="noreferrer">
              Web viewer
            </a>
          </div>
          <div className="actions">
            <Action
              label="Land here"
              isDisabled={balloon.isLanded}
              onClick={simulator.landBalloon}
            />
            <Action
              label={`Move ${MOVE_DISTANCE_M} m`}
              onClick={() => simulator.moveBalloon(MOVE_DISTANCE_M, NORTH_DEG)}
            />
            <Action
              label="Skip to landing"
              isDisabled={balloon.isLanded}
              onClick={() => simulator.launchBalloon({ area, progress: FINAL_DESCENT_PROGRESS })}
            />
          </div>
          <div className="actions">
            <Action
              label="Open its text message"
              onClick={() => simulator.openUrl(balloon.textMessageLink)}
            />
            <Action label="Fly again" onClick={launchBalloon} />
            <Action label="Stop" onClick={simulator.stopBalloon} />
          </div>
          <Toggle
            label="Pilot has signal"
            isOn={balloon.hasSignal}
            onChange={(hasSignal) => simulator.updateBalloon({ hasSignal })}
          />
        </>
      ) : (
        <Action isPrimary label="Launch a balloon" onClick={launchBalloon} />
      )}
    </Card>
  );
}
