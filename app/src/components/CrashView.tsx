import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { MessageView } from './MessageView';
import { PillButton } from './PillButton';

export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView icon="lifebuoy" title={t('crash.title')} message={t('crash.message')}>
      <PillButton label={t('retry')} onPress={resetErrorBoundary} />
    </MessageView>
  );
}
