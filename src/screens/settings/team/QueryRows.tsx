import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { Notice } from '../../../components/feedback/Notice';
import { SkeletonRows } from '../../../components/feedback/SkeletonRows';
import { RowGroup } from '../../../components/layout/Card';
import { useFailureMessage } from '../../../hooks/useFailureMessage';

interface QueryRowsProps {
  query: {
    data?: unknown;
    error?: unknown;
    isFetching: boolean;
    refetch(): unknown;
  };
  /** The rows of `query.data`. */
  children: ReactNode;
}

/** A group of rows from the server, with its loading and error states. */
export function QueryRows({ query, children }: QueryRowsProps): ReactElement {
  const { data, error, isFetching, refetch } = query;
  const errorMessage = useFailureMessage(error);
  if (!data && error) {
    return (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    );
  }
  return (
    <>
      {errorMessage ? <Notice message={errorMessage} /> : null}
      <RowGroup>{data ? children : <SkeletonRows rowCount={3} />}</RowGroup>
    </>
  );
}
