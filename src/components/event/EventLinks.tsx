import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/hooks/useStore';
import { type Channel, formatChannelLabel } from '@/models/channel';
import type { EpgEvent } from '@/models/epgEvent';
import { selectEventRecording } from '@/store/recordings/selectors';
import { colors, sizes } from '@/themes';

import { ChannelLogo } from '../ChannelLogo';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const TILE_SIZE = { width: 56, height: 42 };

interface EventLinksProps {
  event: EpgEvent;
  channel: Channel | undefined;
}

/** The rows that lead to the event's recording and to its channel's schedule. */
export function EventLinks({ event, channel }: EventLinksProps): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const recordingUuid = useAppSelector(state => selectEventRecording(state, event)?.uuid);
  const chevron = <Icon name="chevron-right" color="textMuted" />;
  return (
    <>
      {recordingUuid !== undefined && (
        <ListRow
          title={t('recordingLink.title')}
          caption={t('recordingLink.caption')}
          leading={
            <View style={styles.tile}>
              <Icon name="circle-dot" color="record" />
            </View>
          }
          trailing={chevron}
          onPress={() => navigation.navigate('RecordingDetail', { recordingUuid })}
        />
      )}
      {channel && (
        <ListRow
          title={formatChannelLabel(channel)}
          caption={t('channelSchedule')}
          leading={<ChannelLogo channel={channel} width={TILE_SIZE.width} />}
          trailing={chevron}
          onPress={() => navigation.navigate('ChannelDetail', { channelUuid: channel.uuid })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
});
