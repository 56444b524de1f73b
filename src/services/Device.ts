import type { ComponentType } from 'react';
import type { Point } from '../../domain/model/place';
import type { Scheme } from '../theme/tokens';

export interface PinMapProps {
  pin: Point;
  /** What a screen reader calls the map. */
  label: string;
  /** Given when the pin can be dragged, or moved with a tap. */
  onMovePin?(pin: Point): void;
}

export interface ClockPickerProps {
  /** Which half of `value` is being chosen. The other half is kept. */
  part: 'date' | 'time';
  /** A wall-clock time with no zone, as YYYY-MM-DDTHH:mm. */
  value: string;
  title: string;
  onPick(value: string): void;
  onCancel(): void;
}

export interface PickedPhoto {
  /** Something that an `Image` can show on this device. */
  uri: string;
  bytes: number;
  base64: string;
}

export type Shared = { title: string } & (
  { message: string } | { fileName: string; mimeType: string; base64: string }
);

/** What the app needs from the phone. Refused access is thrown as a `Refused`. */
export interface Device {
  /** Whether the navigation state is synchronized with a URL. A phone only receives links. */
  hasAddressBar: boolean;
  /** Fills its parent. */
  PinMap: ComponentType<PinMapProps>;
  /** Shown while it is mounted. */
  ClockPicker: ComponentType<ClockPickerProps>;
  /** Resolves to no photos when the person backs out. */
  pickPhotos(limit: number): Promise<PickedPhoto[]>;
  currentPosition(): Promise<Point>;
  share(item: Shared): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Applies `appearance` to what the system draws, such as the keyboard and native pickers. */
  setAppearance(appearance: Scheme | 'system'): void;
}
