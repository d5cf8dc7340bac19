import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/connection/selectors';

import { Button, type ButtonProps } from '../Button';

interface WatchButtonProps extends Pick<ButtonProps, 'style'> {
  channelUuid: string;
}

/** Opens the Play sheet for a channel. */
export function WatchButton({ channelUuid, style }: WatchButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <Button
      title={t('watch')}
      icon="play"
      variant="primary"
      disabled={isOffline}
      onPress={() =>
        navigation.navigate('PlaySheet', { target: { kind: 'channel', uuid: channelUuid } })
      }
      style={style}
    />
  );
}
