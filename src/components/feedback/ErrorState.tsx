import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../i18n/failure-messages';
import { isApiFailure } from '../../services/api/api-failure';
import { PillButton } from '../buttons/PillButton';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  isRetrying?: boolean;
  onRetry(): void;
}

/** Stands in for content that failed to load, offline or otherwise. */
export function ErrorState({
  error,
  isRetrying,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = isApiFailure(error) && error.kind === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? CloudOff : TriangleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      message={describeFailure(t, error)}
    >
      <PillButton
        label={t('common.retry')}
        variant="secondary"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
