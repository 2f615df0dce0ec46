import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { renderOpenScreen } from './layouts';
import { NavigationShell } from './NavigationShell';
import { RootStack } from './stack';

export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
};

export function SignedOutRoot() {
  return (
    <NavigationShell theme="system">
      <RootStack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderOpenScreen}>
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="SignUp" component={SignUpScreen} />
        <RootStack.Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
        />
      </RootStack.Navigator>
    </NavigationShell>
  );
}
