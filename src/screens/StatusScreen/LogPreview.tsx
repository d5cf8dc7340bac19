import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { LogLineText } from '@/components/log/LogLineText';
import { LogNotices } from '@/components/log/LogNotices';
import { LogPauseButton } from '@/components/log/LogPauseButton';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppSelector } from '@/hooks/useStore';
import { selectShownLogLines } from '@/store/log/selectors';
import { spacing } from '@/themes';

import { SectionHeader } from './SectionHeader';
import { SectionMessage } from './SectionMessage';

const COMPACT_LINE_COUNT = 8;
const MEDIUM_LINE_COUNT = 16;

/** The newest lines as plain views, because a virtualized list cannot nest in the scroll view. */
export function LogPreview(): ReactNode {
  const { t } = useTranslation('status');
  const navigation = useNavigation();
  const { isCompact } = useBreakpoint();
  const lines = useAppSelector(selectShownLogLines);
  return (
    <>
      <SectionHeader title={t('log.title')}>
        <LogPauseButton />
      </SectionHeader>
      <LogNotices />
      {lines.length === 0 && (
        <SectionMessage
          icon="scroll-text"
          title={t('log.emptyTitle')}
          message={t('log.emptyMessage')}
        />
      )}
      {/* Index keys update the same views for each batch instead of mounting new ones. */}
      {lines.slice(0, isCompact ? COMPACT_LINE_COUNT : MEDIUM_LINE_COUNT).map((line, index) => (
        <LogLineText key={index} line={line} isTruncated />
      ))}
      <ListRow
        title={t('log.open')}
        onPress={() => navigation.navigate('Log')}
        trailing={
          <>
            {lines.length > 0 && (
              <AppText variant="caption" color="textMuted" isTabular>
                {t('log.lineCount', { count: lines.length })}
              </AppText>
            )}
            <Icon name="chevron-right" size={18} color="textMuted" />
          </>
        }
        style={styles.openRow}
      />
    </>
  );
}

const styles = StyleSheet.create({
  openRow: { marginTop: spacing.xs, gap: spacing.sm },
});
