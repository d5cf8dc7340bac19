import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { VideoEngineSetting } from '@/models/video';
import { selectInstalledPlayers, selectPreferredPlayer } from '@/store/playTargets/selectors';
import { selectSettings } from '@/store/settings/selectors';
import { settingsChanged } from '@/store/settings/slice';

import { ChoiceSetting } from './ChoiceSetting';
import { SettingRow } from './SettingRow';

const ENGINE_SETTINGS: VideoEngineSetting[] = ['automatic', 'system', 'vlc'];

export function PlaybackSection(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const players = useAppSelector(selectInstalledPlayers);
  const preferredPlayer = useAppSelector(selectPreferredPlayer);

  return (
    <>
      <ChoiceSetting
        icon="circle-play"
        title={t('engine.title')}
        options={ENGINE_SETTINGS.map(value => ({
          value,
          title: t(`engine.${value}.title`),
          caption: t(`engine.${value}.caption`),
        }))}
        value={settings.videoEngine}
        onChange={videoEngine => dispatch(settingsChanged({ videoEngine }))}
      />
      {players.length === 0 ? (
        <SettingRow
          icon="external-link"
          title={t('preferredPlayer.title')}
          caption={t('preferredPlayer.notInstalled')}
        />
      ) : (
        <ChoiceSetting
          icon="external-link"
          title={t('preferredPlayer.title')}
          options={[
            { value: undefined, title: t('preferredPlayer.none') },
            ...players.map(({ id, name }) => ({ value: id, title: name })),
          ]}
          value={preferredPlayer?.id}
          onChange={preferredPlayerId => dispatch(settingsChanged({ preferredPlayerId }))}
        />
      )}
    </>
  );
}
