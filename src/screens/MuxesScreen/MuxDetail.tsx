import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { BANNER_ASPECT_RATIO } from '@/components/programme/ProgrammeLayout';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useListPadding } from '@/layouts/Screen';
import type { Mux } from '@/models/mux';
import { selectIsOffline } from '@/store/connection/selectors';
import { colors, genreColors, spacing } from '@/themes';
import { formatMuxTitle } from '@/utils/formatMuxTitle';
import { joinDetails } from '@/utils/text';

import { getReceptionIcon } from './muxPresentation';

interface MuxDetailProps {
  mux: Mux;
  onPlay: (uuid: string) => void;
}

export function MuxDetail({ mux, onPlay }: MuxDetailProps): ReactNode {
  const { t } = useTranslation('muxes');
  const formatters = useFormatters();
  const listPadding = useListPadding();
  const isOffline = useAppSelector(selectIsOffline);
  const icon = getReceptionIcon(mux);
  return (
    <ScrollView contentContainerStyle={listPadding}>
      <View style={styles.banner}>
        <View style={styles.watermark}>
          <Icon name={icon} size={260} color="watermark" />
        </View>
        <Icon name={icon} size={72} />
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          {!mux.isEnabled && <Badge title={t('disabled')} />}
          <AppText variant="overline" color="textMuted" style={styles.filling}>
            {joinDetails(mux.networkName, mux.deliverySystem)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText role="heading" variant="display" style={styles.filling}>
            {formatMuxTitle(mux, formatters)}
          </AppText>
          <Button
            variant="primary"
            icon="play"
            title={t('play')}
            disabled={isOffline}
            onPress={() => onPlay(mux.uuid)}
          />
        </View>
        <AppText color="textBody">{t(mux.isEnabled ? 'playHint' : 'disabledHint')}</AppText>
        <View style={styles.facts}>
          <Fact title={t('facts.state')} value={t(mux.isEnabled ? 'enabled' : 'disabled')} />
          <Fact title={t('facts.scanState')} value={t(`scanStates.${mux.scanState}`)} />
          <Fact title={t('facts.scanResult')} value={t(`scanResults.${mux.scanResult}`)} />
          <Fact title={t('facts.services')} value={mux.serviceCount?.toString()} />
          <Fact title={t('facts.name')} value={mux.name} />
        </View>
      </View>
    </ScrollView>
  );
}

function Fact({ title, value }: { title: string; value: string | undefined }): ReactNode {
  if (!value) {
    return null;
  }
  return (
    <View accessible style={styles.fact}>
      <AppText color="textMuted">{title}</AppText>
      <AppText style={styles.factValue}>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    aspectRatio: BANNER_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: genreColors.society,
  },
  watermark: { position: 'absolute', right: -spacing.xl, bottom: -56 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingTop: spacing.xl },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  filling: { flex: 1 },
  facts: { marginTop: spacing.lg },
  fact: {
    flexDirection: 'row',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  factValue: { flex: 1, textAlign: 'right' },
});
