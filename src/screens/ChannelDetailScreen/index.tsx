import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelSchedule } from '@/components/channel/ChannelSchedule';
import { FavouriteButton } from '@/components/channel/FavouriteButton';
import { EmptyState } from '@/components/EmptyState';
import { useAppSelector } from '@/hooks/useStore';
import { DetailHeader } from '@/layouts/DetailHeader';
import { Screen } from '@/layouts/Screen';
import { formatChannelLabel } from '@/models/channel';
import type { ScreenProps } from '@/navigation/routes';
import { selectChannel } from '@/store/channels/selectors';

export function ChannelDetailScreen({
  route,
  navigation,
}: ScreenProps<'ChannelDetail'>): ReactNode {
  const { t } = useTranslation('channels');
  const channel = useAppSelector(state => selectChannel(state, route.params.channelUuid));
  if (!channel) {
    return (
      <Screen>
        <DetailHeader title="" />
        <EmptyState
          icon="tv"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{
            title: t('showAll'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Channels' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <DetailHeader title={formatChannelLabel(channel)}>
        <FavouriteButton channelUuid={channel.uuid} />
      </DetailHeader>
      <ChannelSchedule channel={channel} />
    </Screen>
  );
}
