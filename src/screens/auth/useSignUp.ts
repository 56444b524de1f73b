import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { displayName } from '../../../domain/actions/accounts';
import { email, newPassword } from '../../../domain/credentials';
import { oneOf } from '../../../domain/fields';
import { ROLES } from '../../../domain/roles';
import { useSchemaForm, useSubmit } from '../../hooks/useSchemaForm';
import { createSignIn } from '../../services/api/auth';
import { signUp } from '../../services/api/users';
import { usePreferences } from '../../store/preferences';
import { useSession } from '../../store/session';
import { useSignUpForm } from '../../store/signUpForm';

/** Sign-up makes a sign-in, then an account. Interrupted between the two, it resumes at the second. */
export function useSignUp() {
  const signedIn = useSession(state => state.accountId !== null);
  const [resuming, setResuming] = useState(signedIn);
  useEffect(() => {
    useSignUpForm.setState({ open: true });
    return () => useSignUpForm.setState({ open: false });
  }, []);

  // A resumed form is alone on the stack, so signing out has no Welcome to fall back to.
  const navigation = useNavigation();
  useEffect(() => {
    if (resuming && !signedIn) navigation.reset({ routes: [{ name: 'Welcome' }] });
  }, [resuming, signedIn, navigation]);

  const form = useSchemaForm({
    initial: { displayName: '', email: '', password: '', role: '' },
    schema: () =>
      v.object({
        displayName,
        email: signedIn ? v.string() : email,
        password: signedIn ? v.string() : newPassword,
        role: oneOf(ROLES),
      }),
  });
  const submit = useSubmit(form, async ({ displayName, role, ...credentials }) => {
    if (!signedIn) await createSignIn(credentials);
    try {
      await signUp({ displayName, role, language: usePreferences.getState().language });
    } catch (error) {
      // The e-mail and password are settled by now, so the form stops offering to change them.
      setResuming(true);
      throw error;
    }
  });
  useEffect(() => {
    useSignUpForm.setState({ isSubmitting: submit.busy });
    return () => useSignUpForm.setState({ isSubmitting: false });
  }, [submit.busy]);

  return { control: form.control, submit, resuming };
}
