import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectChannelFilter, selectChannelTags } from '@/store/channels/selectors';
import { ALL_CHANNELS, channelFilterChanged } from '@/store/channels/slice';

import { Chip, ChipRow } from './Chip';

export function ChannelFilterChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const filter = useAppSelector(selectChannelFilter);
  const tags = useAppSelector(selectChannelTags);
  return (
    <ChipRow>
      <Chip
        title={t('allChannels')}
        isSelected={filter.kind === 'all'}
        onPress={() => dispatch(channelFilterChanged(ALL_CHANNELS))}
      />
      <Chip
        title={t('favourites')}
        isSelected={filter.kind === 'favourites'}
        onPress={() => dispatch(channelFilterChanged({ kind: 'favourites' }))}
      />
      {tags.map(({ uuid, name }) => (
        <Chip
          key={uuid}
          title={name}
          isSelected={filter.kind === 'tag' && filter.uuid === uuid}
          onPress={() => dispatch(channelFilterChanged({ kind: 'tag', uuid }))}
        />
      ))}
    </ChipRow>
  );
}
