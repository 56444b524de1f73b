import { create } from 'zustand';

/** Whether the sign-up form is on screen. */
export const useSignUpForm = create(() => ({ open: false }));
