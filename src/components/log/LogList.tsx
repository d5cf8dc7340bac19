import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { useListPadding } from '@/layouts/Screen';
import { countNewerLines, filterLogLines, type LogLine } from '@/models/logLine';
import { selectShownLogLines } from '@/store/log/selectors';
import { selectSettings } from '@/store/settings/selectors';
import { spacing } from '@/themes';

import { Button } from '../Button';
import { SEARCHABLE_LIST_PROPS } from '../searchableListProps';
import { LogLineText } from './LogLineText';

/** The list follows the newest line while its scroll offset is below this. */
const FOLLOW_THRESHOLD_POINTS = 8;

interface LogListProps {
  filterText: string;
  emptyState: ReactElement;
}

export function LogList({ filterText, emptyState }: LogListProps): ReactNode {
  const { t } = useTranslation('status');
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<LogLine>>(null);
  const allLines = useAppSelector(selectShownLogLines);
  const logCap = useAppSelector(state => selectSettings(state).logCap);
  const currentLines = useMemo(() => filterLogLines(allLines, filterText), [allLines, filterText]);

  // Set while the user has scrolled away. Keeping the scroll position would not be enough, because
  // a busy log evicts the lines being read within seconds.
  const [frozenLines, setFrozenLines] = useState<LogLine[]>();
  const lines = useMemo(
    () => frozenLines?.slice(0, logCap) ?? currentLines,
    [currentLines, frozenLines, logCap],
  );
  const newLineCount = countNewerLines(currentLines, lines);

  function trackScrollOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const isFollowing = nativeEvent.contentOffset.y < FOLLOW_THRESHOLD_POINTS;
    setFrozenLines(previousLines => (isFollowing ? undefined : (previousLines ?? currentLines)));
  }

  function showNewestLine(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setFrozenLines(undefined);
  }

  return (
    <View style={styles.container}>
      <FlashList
        {...SEARCHABLE_LIST_PROPS}
        ref={listRef}
        testID="logList"
        data={lines}
        keyExtractor={getLineKey}
        renderItem={renderLine}
        onScroll={trackScrollOffset}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[listPadding, filterText === '' && styles.flexGrow]}
      />
      {newLineCount > 0 && (
        <Button
          isSmall
          variant="primary"
          icon="arrow-up"
          title={t('log.newLines', { count: newLineCount })}
          onPress={showNewestLine}
          style={styles.newLinesButton}
        />
      )}
    </View>
  );
}

function getLineKey(line: LogLine): string {
  return String(line.id);
}

function renderLine({ item }: ListRenderItemInfo<LogLine>): ReactElement {
  return <LogLineText line={item} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  flexGrow: { flexGrow: 1 },
  newLinesButton: { position: 'absolute', top: spacing.xs, alignSelf: 'center' },
});
