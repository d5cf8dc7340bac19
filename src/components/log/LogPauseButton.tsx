import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsLogPaused } from '@/store/log/selectors';
import { logPaused, logResumed } from '@/store/log/slice';

import { Button } from '../Button';

export function LogPauseButton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation('status');
  const dispatch = useAppDispatch();
  const isPaused = useAppSelector(selectIsLogPaused);
  return (
    <Button
      isSmall
      variant={isPaused ? 'primary' : 'secondary'}
      icon={isPaused ? 'play' : 'pause'}
      title={t(isPaused ? 'log.resume' : 'log.pause')}
      label={t(isPaused ? 'log.resumeLabel' : 'log.pauseLabel')}
      onPress={() => dispatch(isPaused ? logResumed() : logPaused())}
      style={style}
    />
  );
}
