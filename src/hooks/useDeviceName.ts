import { useEffect, useState } from 'react';
import { useStoreSelector } from '../redux/hooks';
import { selectPreferences } from '../redux/selectors';
import { reportError } from '../services/report-error';
import { useAdapters } from './useAdapters';

/** The name that staff chose, or else the platform's. Empty until that has been read. */
export function useDeviceName(): string {
  const { deviceInfo } = useAdapters();
  const { deviceName } = useStoreSelector(selectPreferences);
  const [platformName, setPlatformName] = useState('');
  useEffect(() => {
    deviceInfo
      .getDeviceName()
      .then(setPlatformName)
      .catch(error => reportError('Reading the device name failed', error));
  }, [deviceInfo]);
  return deviceName ?? platformName;
}
