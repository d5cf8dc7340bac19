import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isSameSource } from '@/models/stream';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectCastReceiver, selectCastSession } from '@/store/cast/selectors';
import { castRequested, castStopRequested } from '@/store/cast/slice';
import { spacing } from '@/themes';

import type { TargetRowProps } from './TargetRowProps';

/** The running session, whatever it plays, and the receiver unless it already has `stream`. */
export function CastRows({ stream, disabled, onSent }: TargetRowProps): ReactNode {
  const { t } = useTranslation('playSheet');
  const dispatch = useAppDispatch();
  const receiver = useAppSelector(selectCastReceiver);
  const session = useAppSelector(selectCastSession);
  if (!receiver) {
    return null;
  }
  const { name } = receiver;
  const isCastingStream =
    session &&
    isSameSource(session.target, stream.target) &&
    session.target.profile === stream.target.profile;

  function startCast(): void {
    dispatch(castRequested(stream));
    onSent();
  }

  return (
    <>
      {!isCastingStream && (
        <ListRow
          icon="cast"
          title={name}
          caption={t(session ? 'cast.replace' : 'cast.caption')}
          disabled={disabled}
          onPress={startCast}
        />
      )}
      {session && (
        <Notice
          tone="info"
          icon="cast"
          title={t(session.status === 'playing' ? 'playingOn' : 'cast.connecting', { name })}
          message={session.title}
          action={{
            title: t('cast.stop'),
            label: t('cast.stopLabel'),
            onPress: () => dispatch(castStopRequested()),
          }}
          style={styles.session}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  session: { gap: spacing.lg, borderRadius: 0 },
});
