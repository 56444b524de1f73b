import type { PinMapProps } from '../../src/services/Device';

export function BrowserMap({ label }: PinMapProps) {
  return <div role="img" aria-label={label} style={{ flex: 1 }} />;
}
