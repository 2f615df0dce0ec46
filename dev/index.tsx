import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/services';

// Each module imports packages that crash on the other platform.
const { services }: { services: Services } =
  Platform.OS === 'web'
    ? require('./browserServices')
    : require('./phoneServices');

registerRootComponent(() => <App services={services} />);
