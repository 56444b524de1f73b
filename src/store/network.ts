import { createContext, useContext } from 'react';
import { create } from 'zustand';

export const useNetwork = create(() => ({ online: true }));

/** Every button and listener reads `online`, and a context is cheaper to mount than a subscription. */
export const OnlineContext = createContext(true);

export const useOnline = () => useContext(OnlineContext);
