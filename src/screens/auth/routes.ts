import type { AreaRoutes } from '../../navigation/params';
import { ForgotPassword } from './ForgotPassword';
import { SignIn } from './SignIn';
import { SignUp } from './SignUp';
import { Welcome } from './Welcome';

export const authRoutes = {
  Welcome: { title: 'common.appName', screen: () => Welcome },
  SignIn: { title: 'auth.signIn', screen: () => SignIn },
  SignUp: { title: 'auth.createAccount', screen: () => SignUp },
  ForgotPassword: { title: 'auth.reset.title', screen: () => ForgotPassword },
} satisfies AreaRoutes;
