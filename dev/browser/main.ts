import { createRoot } from 'react-dom/client';

const WIDE_WINDOW = 900;
const IDLE_TIMEOUT_MS = 50;

// A phone's lists mount further rows on a timer. Those of react-native-web wait for an idle callback
// with no timeout, which a browser may postpone indefinitely.
const { requestIdleCallback } = window;
window.requestIdleCallback &&= callback =>
  requestIdleCallback(callback, { timeout: IDLE_TIMEOUT_MS });

// A wide window gets the dev panel, with this same page inside it at the size of a phone.
const pageElement =
  window === top && innerWidth >= WIDE_WINDOW
    ? import('./panel/Workbench').then(({ element }) => element)
    : import('./browserApp').then(({ createAppElement }) => createAppElement());
void pageElement.then(element => createRoot(document.getElementById('root')!).render(element));
