import { createContext, useContext } from 'react';
import type { User } from '../../domain/model/people';

export const MeContext = createContext<User | null>(null);

/** The signed-in person's account, live. Only screens behind the sign-in may ask. */
export const useMe = () => useContext(MeContext)!;
