import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useGoBack } from '@/hooks/useGoBack';
import { useAppSelector } from '@/hooks/useStore';
import type { StreamTarget } from '@/models/stream';
import type { ScreenProps } from '@/navigation/routes';
import { selectDefaultProfileName } from '@/store/playTargets/selectors';
import { colors } from '@/themes';

import { PlayTargetList } from './PlayTargetList';
import { ProfilePicker } from './ProfilePicker';
import { StreamHeader } from './StreamHeader';
import { useStreamSummary } from './useStreamSummary';
import { WatchButtons } from './WatchButtons';

export function PlaySheetScreen({ navigation, route }: ScreenProps<'PlaySheet'>): ReactNode {
  const { t } = useTranslation(['playSheet', 'common']);
  const { kind, uuid } = route.params.target;
  const summary = useStreamSummary(route.params.target);
  const defaultProfile = useAppSelector(selectDefaultProfileName);
  const [chosenProfile, setChosenProfile] = useState(route.params.target.profile);
  const profile = chosenProfile ?? defaultProfile;
  const target: StreamTarget = kind === 'channel' ? { kind, uuid, profile } : { kind, uuid };
  const closeSheet = useGoBack();
  const { isCompact, isShort, hasLargeText } = useBreakpoint();
  const hasColumns = isShort && !isCompact && !hasLargeText;

  if (!summary) {
    return (
      <Sheet onClose={closeSheet}>
        <EmptyState
          icon="circle-slash"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{ title: t('common:back'), onPress: closeSheet }}
        />
      </Sheet>
    );
  }
  const profilePicker = kind === 'channel' && (
    <ProfilePicker selectedName={profile} onSelect={setChosenProfile} />
  );
  return (
    <Sheet hasColumns={hasColumns} onClose={closeSheet}>
      <View style={hasColumns && styles.columns}>
        <View style={hasColumns && styles.column}>
          <StreamHeader summary={summary} />
          <ConnectionBanner />
          <WatchButtons
            resumeSeconds={summary.resumeSeconds}
            onWatch={startSeconds => navigation.replace('Player', { target, startSeconds })}
          />
          {hasColumns && profilePicker}
        </View>
        <View style={hasColumns && [styles.column, styles.targetColumn]}>
          <PlayTargetList stream={{ target, title: summary.streamTitle }} onClose={closeSheet} />
        </View>
      </View>
      {!hasColumns && profilePicker}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  targetColumn: { borderLeftWidth: 1, borderLeftColor: colors.track },
});
