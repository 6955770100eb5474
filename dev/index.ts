import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services';

import { createBrowserServices } from './browser';

const deviceServices = createDeviceServices();

registerApp(Platform.OS === 'web' ? createBrowserServices(deviceServices) : deviceServices);
