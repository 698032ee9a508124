/** Advances the clock of the server's dev entry point. Resolves with its offset from real time. */
export async function advanceRelayClock(relayUrl: string, advanceMs: number): Promise<number> {
  const body = JSON.stringify({ advanceMs });
  const response = await fetch(`${relayUrl}/dev/clock`, { method: 'POST', body });
  if (!response.ok) throw new Error(`POST /dev/clock answered ${response.status}`);
  const { offsetMs } = await response.json();
  return offsetMs;
}
