import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  ToastContext,
  ToastRequestContext,
  type ShowToast,
  type ToastRequest,
} from '../../hooks/useToast';
import { ToastHost } from '../feedback/ToastHost';

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ToastRequest | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, type = 'success') => setRequest({ message, type }),
    [],
  );

  // Shown after the commit, so that a sheet that closes in the same update has unmounted its host.
  useEffect(() => {
    if (request) {
      Toast.show({ type: request.type, text1: request.message });
      AccessibilityInfo.announceForAccessibility(request.message);
    }
  }, [request]);

  return (
    <ToastContext value={showToast}>
      <ToastRequestContext value={request}>
        <ToastHost />
        {children}
      </ToastRequestContext>
    </ToastContext>
  );
}
