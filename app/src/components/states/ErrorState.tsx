import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../helpers/errorText.helper';
import { getErrorCode } from '../../services/apiClient';
import { Button } from '../Button';
import { EmptyState } from './EmptyState';

type OfflineStateProps = { isCompact?: boolean; children?: ReactNode };
type ErrorStateProps = OfflineStateProps & {
  error: unknown;
  onRetry: () => void;
};

export function OfflineState(props: OfflineStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      picture="antenna"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}

/** For a request that failed: "Needs a connection" or what went wrong, and Try again. */
export function ErrorState({
  error,
  onRetry,
  isCompact,
  children,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={t('common.tryAgain')} icon="refresh" onPress={onRetry} />
      {children}
    </>
  );

  if (getErrorCode(error) === 'offline') {
    return <OfflineState isCompact={isCompact}>{actions}</OfflineState>;
  }
  return (
    <EmptyState
      picture="warning"
      title={t('common.errors.title')}
      message={getErrorText(error, t)}
      isCompact={isCompact}
    >
      {actions}
    </EmptyState>
  );
}
