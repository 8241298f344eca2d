import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/components/ErrorBanner';
import { MessageView } from '@/components/MessageView';
import { PillButton } from '@/components/PillButton';
import { SectionHeading } from '@/components/SectionHeading';
import { HistoryBanner } from '@/components/sessions/HistoryBanner';
import { listStyles, VIRTUALIZATION_PROPS } from '@/components/sessions/listLayout';
import { SessionRow } from '@/components/sessions/SessionRow';
import { UnreadableBanner } from '@/components/sessions/UnreadableBanner';
import { Spinner } from '@/components/Spinner';
import { Typography } from '@/components/Typography';
import { useSessionList } from '@/hooks/sessions/useSessionList';
import { useFormat } from '@/hooks/useFormat';
import type { LocalSession } from '@/storage/sessions/readSessions';
import { space } from '@/theme';
import { ProBanner } from './ProBanner';
import { RetentionBanner } from './RetentionBanner';

type Props = { onImport: () => void };

const FIRST_PAGE_SIZE = 20;

export function SessionList({ onImport }: Props): ReactElement {
  const { t } = useTranslation(['sessions', 'fileImport']);
  const { formatDate } = useFormat();
  const [count, setCount] = useState(FIRST_PAGE_SIZE);
  const { data: list, error, refetch } = useSessionList(count);
  if (list === undefined) {
    return (
      <View style={listStyles.content}>
        {error ? <ErrorBanner error={error} onRetry={refetch} /> : <Spinner />}
      </View>
    );
  }

  const { sessions, hasMore, hiddenCount } = list;
  const formatMonth = ({ startedAt, timeZone }: LocalSession): string =>
    formatDate(startedAt, timeZone, 'monthYear');
  return (
    <FlatList
      {...VIRTUALIZATION_PROPS}
      testID="session-list"
      data={sessions}
      // Each page rereads the earlier rows, so doubling keeps the total work linear.
      onEndReached={() => hasMore && setCount(2 * sessions.length)}
      contentContainerStyle={listStyles.content}
      renderItem={({ item: session, index }) => {
        const month = formatMonth(session);
        const previousSession = sessions[index - 1];
        return (
          <>
            {(previousSession === undefined || formatMonth(previousSession) !== month) && (
              <View style={index > 0 && listStyles.row}>
                <SectionHeading title={month} />
              </View>
            )}
            <View style={listStyles.row}>
              <SessionRow session={session} />
            </View>
          </>
        );
      }}
      ListHeaderComponentStyle={styles.banners}
      ListHeaderComponent={
        <>
          <ErrorBanner error={error} onRetry={refetch} />
          <HistoryBanner />
          <UnreadableBanner />
          <RetentionBanner />
        </>
      }
      ListEmptyComponent={
        <MessageView icon="watch-variant" title={t('empty.title')} message={t('empty.message')}>
          <PillButton
            variant="secondary"
            icon="tray-arrow-down"
            label={t('fileImport:emptyAction')}
            onPress={onImport}
          />
          <Typography variant="small" color="textMuted" isCentered>
            {t('fileImport:formats')}
          </Typography>
        </MessageView>
      }
      ListFooterComponentStyle={listStyles.row}
      ListFooterComponent={
        <>
          {hasMore && <Spinner />}
          {hiddenCount > 0 && (
            <ProBanner icon="lock-outline" message={t('hidden', { count: hiddenCount })} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ banners: { gap: space.sm } });
