import AsyncStorage from '@react-native-async-storage/async-storage';
// @ts-expect-error -- Firebase's React Native build exports this, but its typings leave it out.
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

/** Keeps the sign-in in AsyncStorage. */
export const phonePersistence = (): Persistence => getReactNativePersistence(AsyncStorage);
