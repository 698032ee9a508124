import type { Features } from '@downwind/mobile/src/features/createFeatures';
import { selectIsNavigating } from '@downwind/mobile/src/features/guidance';
import { selectIsSharing } from '@downwind/mobile/src/features/sharing';

import { findNearestArea } from '../simulation/areas';
import type { PhoneStore } from './phoneStore';
import type { Simulator } from './Simulator';

/** Plays the user's part after a tap on Share position or Go to balloon. */
export function moveAutomatically(
  simulator: Simulator,
  store: PhoneStore,
  { sharing, guidance }: Features,
): void {
  const isEnabled = (): boolean => store.getState().settings.movesAutomatically;

  sharing.store.subscribe((state, previousState) => {
    if (!isEnabled() || selectIsSharing(state) === selectIsSharing(previousState)) return;
    const { position, world, flight } = store.getState();
    const area = findNearestArea(world.areas, position);
    if (!selectIsSharing(state)) void simulator.movePhone(area);
    else if (!flight) void simulator.fly({ area });
  });

  guidance.store.subscribe((state, previousState) => {
    if (!isEnabled() || selectIsNavigating(state) === selectIsNavigating(previousState)) return;
    void (selectIsNavigating(state) ? simulator.drive() : simulator.park());
  });

  store.subscribe(({ motion, remainingRouteM, world }) => {
    const isAtRouteEnd = motion === 'driving' && remainingRouteM === 0;
    const isBalloonAirborne = world.balloon?.isLanded === false;
    if (isEnabled() && isAtRouteEnd && !isBalloonAirborne) void simulator.walk();
  });
}
