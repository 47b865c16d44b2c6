import { DisclaimerScreen, PrivacyScreen } from '../../screens/Legal';
import { SignInScreen } from '../../screens/SignIn';
import { SignInCodeScreen } from '../../screens/SignInCode';
import { RootStack } from '../stack';

export type AccountParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Disclaimer: undefined;
  Privacy: undefined;
};

export const accountRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
    <RootStack.Screen name="Disclaimer" component={DisclaimerScreen} />
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
