import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useActivityReporter } from '../../hooks/useIdleTimeout';

/** Reports each touch inside it to the nearest idle timeout, without claiming the touch. */
export function ActivityView(props: ViewProps): ReactElement {
  const reportActivity = useActivityReporter();
  return (
    <View
      {...props}
      onStartShouldSetResponderCapture={() => {
        reportActivity();
        return false;
      }}
    />
  );
}
