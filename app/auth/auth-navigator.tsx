import type { ReactNode } from 'react';
import type { AuthRoutes } from '@/constants/routes';
import { AppStack } from '../navigation/app-stack';
import type { ScreenTable } from '../navigation/route-table';
import { AskForLinkScreen } from './ask-for-link-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import { WelcomeScreen } from './welcome-screen';

const SCREENS: ScreenTable<keyof AuthRoutes> = {
  Welcome: { path: '', component: WelcomeScreen },
  SignIn: { path: 'sign-in', component: SignInScreen },
  SignUp: { path: 'sign-up', component: SignUpScreen },
  AskForLink: { path: 'mail-me/:reason', component: AskForLinkScreen },
};

export function AuthNavigator(): ReactNode {
  return <AppStack screens={SCREENS} />;
}
