import { create } from 'zustand';

/** Whether the phone refused to show this app's pushes. */
export const usePushPermission = create(() => ({ denied: false }));
