import type { PanelCommand, PanelState } from '../functions/panelFunctions';

export async function askPanel(functionsUrl: string, data: PanelCommand): Promise<PanelState> {
  const request = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data }),
  };
  const response = await fetch(`${functionsUrl}/localPanel`, request);
  if (!response.ok) throw new Error(`The dev panel's function answered ${response.status}`);
  return (await response.json()).result;
}
