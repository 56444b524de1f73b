import { useEffect, useRef, useState } from 'react';
import { ROLES } from '../../../domain/roles';
import common from '../../../src/i18n/locales/en/common.json';
import { PASSWORD, seededEmail } from '../../logins';
import { CAST } from '../../seed/cast';
import { isDenied, PERMISSIONS, setDenied } from '../permissions';
import { Outboxes } from './Outboxes';
import { TimeControls } from './TimeControls';
import { usePanel } from './usePanel';
import './workbench.css';

function Workbench() {
  const phone = useRef<HTMLIFrameElement>(null);
  const panel = usePanel();
  const [appLoaded, setAppLoaded] = useState(false);
  useEffect(() => {
    const listener = ({ data }: MessageEvent) => data === 'loaded' && setAppLoaded(true);
    addEventListener('message', listener);
    return () => removeEventListener('message', listener);
  }, []);

  const logins = (wanted: boolean) =>
    Object.entries(CAST)
      .filter(([login]) => ROLES.some(role => role === login) === wanted)
      .map(([login, { role, name }]) => (
        <button
          key={login}
          disabled={!appLoaded}
          onClick={() =>
            phone.current?.contentWindow?.postMessage({ signInAs: seededEmail(login) })
          }
        >
          {wanted ? (
            <>
              {common.roles[role]} <small>{name}</small>
            </>
          ) : (
            name
          )}
        </button>
      ));

  return (
    <main className="workbench">
      <iframe ref={phone} title="Bunting" src={location.href} allow="geolocation" />
      <aside>
        <section>
          <h2>Sign in as</h2>
          <div className="roles">{logins(true)}</div>
          <div className="line">{logins(false)}</div>
          <p>
            Or type {seededEmail('owner')} and {PASSWORD}. To play both sides at once, open a
            private window.
          </p>
        </section>
        <TimeControls panel={panel} />
        <section>
          <h2>The phone’s permissions</h2>
          <div className="line">
            {PERMISSIONS.map(permission => (
              <label key={permission}>
                <input
                  type="checkbox"
                  defaultChecked={!isDenied(permission)}
                  onChange={({ target }) => setDenied(permission, !target.checked)}
                />
                {permission}
              </label>
            ))}
          </div>
        </section>
        <Outboxes panel={panel} />
      </aside>
    </main>
  );
}

export const element = <Workbench />;
