import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useSagaCommand } from '@/hooks/useSagaCommand';
import type { MediaCentre, MediaCentreFailureKind } from '@/models/mediaCentre';
import { playOnMediaCentre } from '@/store/mediaCentres/sagas';
import { sizes, spacing } from '@/themes';
import { describeMediaCentreFailure } from '@/utils/describeMediaCentreResult';

import type { TargetRowProps } from './TargetRowProps';

export function MediaCentreRow({
  mediaCentre,
  stream,
  disabled,
  onSent,
}: TargetRowProps & { mediaCentre: MediaCentre }): ReactNode {
  const { t } = useTranslation('playSheet');
  const navigation = useNavigation();
  const { run, isPending } = useSagaCommand(playOnMediaCentre);
  const [failureKind, setFailureKind] = useState<MediaCentreFailureKind>();
  const { name } = mediaCentre;

  async function sendStream(): Promise<void> {
    setFailureKind(undefined);
    const result = await run(mediaCentre, stream.target);
    if (result.status !== 'succeeded') {
      return;
    }
    if (result.value.isSuccess) {
      showToast({ tone: 'success', title: t('playingOn', { name }) });
      onSent();
    } else if (navigation.isFocused()) {
      setFailureKind(result.value.failureKind);
    } else {
      showToast(describeMediaCentreFailure(result.value.failureKind, name));
    }
  }

  return (
    <>
      <ListRow
        icon="monitor-play"
        title={name}
        caption={t(isPending ? 'mediaCentre.starting' : 'mediaCentre.caption')}
        isPending={isPending}
        disabled={disabled}
        onPress={sendStream}
      />
      {failureKind && (
        <Notice {...describeMediaCentreFailure(failureKind, name)} style={styles.notice} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.gutter, marginBottom: spacing.xs },
});
