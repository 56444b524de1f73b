import { createRoot } from 'react-dom/client';

const WIDE_WINDOW = 900;

// A wide window gets the dev panel, with this same page inside it at the size of a phone.
const page =
  window === top && innerWidth >= WIDE_WINDOW
    ? import('./panel/Workbench')
    : import('./browserApp');
void page.then(({ element }) => createRoot(document.getElementById('root')!).render(element));
