import { create } from 'zustand';

/** Whether the sign-up form is on screen, and whether its request is in flight. */
export const useSignUpForm = create(() => ({ open: false, isSubmitting: false }));
