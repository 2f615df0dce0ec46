import type { RouteProp } from '@react-navigation/native';

type Routes = ReactNavigation.RootParamList;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Pick<Routes, keyof Routes>, Name>;
}
