import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '@/components/ConnectionBanner';
import { EmptyState } from '@/components/EmptyState';
import { RecordingDetails } from '@/components/recording/RecordingDetails';
import { useAppSelector } from '@/hooks/useStore';
import { DetailHeader } from '@/layouts/DetailHeader';
import { ProgrammeScreen } from '@/layouts/ProgrammeScreen';
import { Screen } from '@/layouts/Screen';
import { ScrollingContent } from '@/layouts/ScrollingContent';
import type { ScreenProps } from '@/navigation/routes';
import { selectRecording, selectRecordingList } from '@/store/recordings/selectors';
import { formatTitle } from '@/utils/formatters';

export function RecordingDetailScreen({
  route,
  navigation,
}: ScreenProps<'RecordingDetail'>): ReactNode {
  const recording = useAppSelector(state => selectRecording(state, route.params.recordingUuid));
  const fetchTime = useAppSelector(state => selectRecordingList(state).fetchTime);
  const [isRemoved, setIsRemoved] = useState(false);

  function closeAfterRemoval(): void {
    // The user can leave the screen while the request is pending.
    if (navigation.isFocused()) {
      setIsRemoved(true);
      navigation.goBack();
    }
  }

  if (!recording) {
    return <Screen>{!isRemoved && <MissingRecording onBack={navigation.goBack} />}</Screen>;
  }
  return (
    <ProgrammeScreen
      key={recording.uuid}
      title={formatTitle(recording)}
      renderContent={layout => (
        <RecordingDetails
          recording={recording}
          layout={layout}
          notice={<ConnectionBanner fetchTime={fetchTime} />}
          onMoved={recordingUuid => navigation.setParams({ recordingUuid })}
          onRemoved={closeAfterRemoval}
        />
      )}
    />
  );
}

function MissingRecording({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <>
      <DetailHeader title={t('detail.title')} />
      <ScrollingContent>
        <EmptyState
          icon="circle-off"
          title={t('empty.gone.title')}
          message={t('empty.gone.message')}
          action={{ title: t('empty.gone.action'), onPress: () => onBack() }}
        />
      </ScrollingContent>
    </>
  );
}
