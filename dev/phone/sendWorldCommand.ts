import { WORLD_PATH } from '../simulation/previewPaths';
import type { WorldCommand, WorldState } from '../simulation/worldApi';

export async function sendWorldCommand(command: WorldCommand): Promise<WorldState> {
  const response = await fetch(WORLD_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(command),
  });
  if (!response.ok) throw new Error(`Command ${command.type} failed: ${await response.text()}`);
  return response.json();
}
