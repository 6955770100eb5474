import { setUpTests } from 'react-native-reanimated';

import { installLayoutStandIn } from './support/layout';

// React's development build captures a stack per element; Jest's 100 frames make that dominant.
Error.stackTraceLimit = 12;
// The preset's mock of performance.now would retain each of the millions of calls that React makes.
performance.now = Date.now;

setUpTests();
installLayoutStandIn();
