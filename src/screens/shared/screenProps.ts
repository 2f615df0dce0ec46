import type { StaticScreenProps } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

export type ScreenProps<Name extends keyof Routes> = StaticScreenProps<
  Extract<Routes[Name], object | undefined>
>;
