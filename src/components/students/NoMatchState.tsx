import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../feedback/EmptyState';

interface NoMatchStateProps {
  query: string;
  /** Buttons. */
  children?: ReactNode;
}

export function NoMatchState({
  query,
  children,
}: NoMatchStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('students.noMatch.title', { query: query.trim() })}
      message={t('students.noMatch.message')}
    >
      {children}
    </EmptyState>
  );
}
