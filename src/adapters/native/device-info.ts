import {
  getDeviceName,
  getUniqueId,
  getVersion,
} from 'react-native-device-info';
import type { DeviceInfo } from '../types';

export const deviceInfo: DeviceInfo = {
  // The library's own getDeviceId returns the hardware model, which is not unique.
  getDeviceId: getUniqueId,
  getDeviceName,
  getAppVersion: getVersion,
};
