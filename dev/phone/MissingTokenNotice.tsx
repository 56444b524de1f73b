import { Notice } from '../../src/components/Notice';

/** Replaces the map when no token is set, since the Mapbox SDK for Android throws without one. */
export function MissingTokenNotice() {
  return (
    <Notice
      tone="warning"
      text="Set MAPBOX_ACCESS_TOKEN in .env and restart Metro to see the map."
    />
  );
}
