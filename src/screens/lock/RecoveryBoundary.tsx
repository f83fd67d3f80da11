import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ERROR_NOTICE_DURATION_MS } from '../../constants/staff-lock';
import { lockStaffArea } from '../../redux/actions';
import { useStoreDispatch } from '../../redux/hooks';
import { reportError } from '../../services/report-error';

function RecoveryNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, ERROR_NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return (
    <ScreenFrame>
      <EmptyState
        icon={RotateCw}
        tone="warning"
        title={t('access.recovery.title')}
        message={t('access.recovery.message')}
      />
    </ScreenFrame>
  );
}

/** After a rendering error, mounts its children anew with the staff area locked. The store is unaffected. */
export function RecoveryBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useStoreDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryNotice}
      onError={error => {
        reportError('Rendering failed', error);
        dispatch(lockStaffArea());
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
