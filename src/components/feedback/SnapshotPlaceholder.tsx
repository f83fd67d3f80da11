import type { ReactElement } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { requestSync } from '../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors';
import { UNREACHABLE_FAILURE } from '../../services/api/api-failure';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';

/** Stands in for gym data until the first snapshot has arrived. */
export function SnapshotPlaceholder(): ReactElement {
  const dispatch = useStoreDispatch();
  const { hasFirstSnapshotFailed, isOffline } =
    useStoreSelector(selectSyncStatus);
  const retry = useAsyncAction(() => dispatch(requestSync()));
  if (!hasFirstSnapshotFailed) {
    return <SkeletonRows />;
  }
  return (
    <ErrorState
      error={isOffline ? UNREACHABLE_FAILURE : retry.error}
      isRetrying={retry.isPending}
      onRetry={retry.run}
    />
  );
}
