import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useDialogs } from '@/components/dialogs/DialogProvider';
import type { MenuOption } from '@/components/dialogs/MenuDialog';
import { IconButton } from '@/components/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectChannelFilter, selectChannelTags } from '@/store/channels/selectors';
import { ALL_CHANNELS, type ChannelFilter, channelFilterChanged } from '@/store/channels/slice';
import { spacing } from '@/themes';

/** An icon while every channel is shown, and otherwise a chip that names the filter. */
export function FilterButton(): ReactNode {
  const { t } = useTranslation(['common', 'guide']);
  const dispatch = useAppDispatch();
  const dialogs = useDialogs();
  const filter = useAppSelector(selectChannelFilter);
  const tags = useAppSelector(selectChannelTags);
  const options: MenuOption<ChannelFilter>[] = [
    {
      value: ALL_CHANNELS,
      title: t('guide:allChannels'),
      icon: 'tv',
      isChecked: filter.kind === 'all',
    },
    {
      value: { kind: 'favourites' },
      title: t('favourites'),
      icon: 'star',
      isChecked: filter.kind === 'favourites',
    },
    ...tags.map<MenuOption<ChannelFilter>>(({ uuid, name }) => ({
      value: { kind: 'tag', uuid },
      title: name,
      icon: 'tag',
      isChecked: filter.kind === 'tag' && filter.uuid === uuid,
    })),
  ];

  async function chooseFilter(): Promise<void> {
    const chosenFilter = await dialogs.choose({ title: t('guide:filter'), options });
    if (chosenFilter) {
      dispatch(channelFilterChanged(chosenFilter));
    }
  }

  if (filter.kind === 'all') {
    return <IconButton icon="list-filter" label={t('guide:filter')} onPress={chooseFilter} />;
  }
  const title = options.find(option => option.isChecked)?.title ?? '';
  return (
    <View style={styles.chip}>
      <Chip title={title} icon="list-filter" isSelected onPress={chooseFilter} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: 170, marginRight: spacing.sm },
});
