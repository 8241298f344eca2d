import { PLAN_LIMITS } from '@alun/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/Dialog';
import { PillButton } from '@/components/PillButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Typography } from '@/components/Typography';
import type { FileImport, ImportStep } from '@/hooks/sessions/useFileImport';
import { useSessionReferences } from '@/hooks/sessions/useSessionReferences';
import { useErrorMessage } from '@/hooks/useErrorMessage';

type Props = FileImport & { step: ImportStep };

interface StepContent {
  paragraphs: string[];
  progressFraction?: number;
  action?: { label: string; onPress: () => void };
  isCancellable?: boolean;
}

export function ImportDialog({
  step,
  startImport,
  confirmImport,
  closeImport,
}: Props): ReactElement {
  const { t } = useTranslation(['fileImport', 'sessions', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const formatReferences = useSessionReferences();
  const limit = PLAN_LIMITS.free.sessionCount;

  function openPaywall(): void {
    closeImport();
    navigation.navigate('Paywall');
  }

  function getStepContent(): StepContent {
    switch (step.name) {
      case 'reading':
        return {
          paragraphs: [step.fileName],
          progressFraction: step.fraction,
          isCancellable: true,
        };
      case 'saving':
        return { paragraphs: [], progressFraction: 1 };
      case 'confirming': {
        const { recording, hasWaves, removedSessions } = step;
        const paragraphs: string[] = hasWaves ? [] : [t('noWaves')];
        if (removedSessions.length > 0)
          paragraphs.push(t('removes', { limit, sessions: formatReferences(removedSessions) }));
        const action = { label: t('confirm'), onPress: () => confirmImport(recording) };
        return { paragraphs, action, isCancellable: true };
      }
      case 'duplicate':
        return { paragraphs: [t('duplicate')] };
      case 'tooOld':
        return {
          paragraphs: [t('tooOld', { limit })],
          action: { label: t('sessions:seePro'), onPress: openPaywall },
        };
      case 'failed':
        return {
          paragraphs: [getErrorMessage(step.error)],
          action: { label: t('chooseFile'), onPress: startImport },
        };
    }
  }

  const title = t(`titles.${step.name}`);
  const { paragraphs, progressFraction, action, isCancellable } = getStepContent();
  return (
    <Dialog
      title={title}
      onClose={closeImport}
      footer={
        step.name !== 'saving' && (
          <>
            {action && <PillButton {...action} />}
            <PillButton
              variant="secondary"
              label={t(isCancellable ? 'common:cancel' : 'common:close')}
              onPress={closeImport}
            />
          </>
        )
      }
    >
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph} color="textSecondary">
          {paragraph}
        </Typography>
      ))}
      {progressFraction !== undefined && <ProgressBar label={title} fraction={progressFraction} />}
    </Dialog>
  );
}
