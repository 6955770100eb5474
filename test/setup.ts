import { setUpTests } from 'react-native-reanimated';

import { installLayoutStandIn } from './support/layout';

setUpTests();
installLayoutStandIn();
