import { useCallback, useEffect, useState } from 'react';
import type { PanelCommand, PanelState } from '../../functions/panelFunctions';
import { askPanel } from '../../stack/askPanel';
import { functionsUrlOf, portsFrom, PROJECT_ID } from '../../stack/ports';

const REFRESH_EVERY = 3_000;
const ports = portsFrom(Number(process.env.BUNTING_PORT));
const RESET_LINKS = `http://${location.hostname}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;

export interface ResetLink {
  email: string;
  oobLink: string;
}

export type Panel = ReturnType<typeof usePanel>;

export function usePanel() {
  const [state, setState] = useState<PanelState & { resets: ResetLink[] }>({
    mail: [],
    sms: [],
    events: [],
    resets: [],
  });
  const [status, setStatus] = useState('');

  const ask = useCallback(async (command: PanelCommand, done?: string) => {
    try {
      if (done) setStatus('Working…');
      const answer = await askPanel(functionsUrlOf(location.hostname, ports), command);
      const { oobCodes } = await (await fetch(RESET_LINKS)).json();
      setState({ ...answer, resets: oobCodes.reverse() });
      if (done) setStatus(done);
    } catch {
      setStatus('The emulators are not answering.');
    }
  }, []);

  useEffect(() => {
    const refresh = () => void ask({ run: 'nothing' });
    const timer = setInterval(refresh, REFRESH_EVERY);
    refresh();
    return () => clearInterval(timer);
  }, [ask]);

  return { ...state, status, ask };
}
