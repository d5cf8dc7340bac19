import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { useFormatters } from '@/hooks/useFormatters';
import { parseTuning, rateSignal, type SignalQuality } from '@/models/reception';
import type { SignalMeasurement, TunerInput } from '@/models/serverStatus';
import { type ColorName, colors, sizes, spacing } from '@/themes';
import { joinDetails } from '@/utils/text';

/** At a font scale of 1. With less width for each, the meters stack. */
const MIN_METER_WIDTH = 116;

const QUALITY_COLORS: Record<SignalQuality, ColorName> = {
  good: 'success',
  fair: 'warning',
  poor: 'record',
};

export function TunerCard({ input }: { input: TunerInput }): ReactNode {
  const { t } = useTranslation('status');
  const { formatBitRate, formatFrequency } = useFormatters();
  const { name, streamName, bitsPerSecond, signal, snr } = input;
  const isIdle = streamName === undefined;
  const tuning = parseTuning(streamName ?? '');
  const isSatellite = tuning?.polarisation !== undefined;
  const caption = isIdle
    ? t('tuners.idle')
    : joinDetails(
        tuning ? formatFrequency(tuning.frequencyHz) : streamName,
        bitsPerSecond !== undefined && formatBitRate(bitsPerSecond),
      );
  return (
    <View style={styles.card}>
      <View accessible style={styles.pair}>
        <AppText variant="rowTitle" color={isIdle ? 'textMuted' : 'text'} style={styles.shrinking}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted" isTabular style={styles.shrinking}>
          {caption}
        </AppText>
      </View>
      {!isIdle && (signal ?? snr) && (
        <View style={styles.meters}>
          {signal && (
            <SignalMeter
              title={t('tuners.signal')}
              measurement={signal}
              isSatellite={isSatellite}
            />
          )}
          {snr && (
            <SignalMeter title={t('tuners.snr')} measurement={snr} isSatellite={isSatellite} />
          )}
        </View>
      )}
    </View>
  );
}

export function TunerCardSkeleton(): ReactNode {
  return (
    <View style={styles.card}>
      <View style={styles.skeletonName} />
      <View style={styles.meters}>
        <View style={styles.skeletonMeter} />
        <View style={styles.skeletonMeter} />
      </View>
    </View>
  );
}

interface SignalMeterProps {
  title: string;
  measurement: SignalMeasurement;
  isSatellite: boolean;
}

function SignalMeter({ title, measurement, isSatellite }: SignalMeterProps): ReactNode {
  const { t } = useTranslation('status');
  const value = useFormatters().formatSignal(measurement);
  const { fraction, quality } = rateSignal(measurement, isSatellite);
  const flexBasis = MIN_METER_WIDTH * useWindowDimensions().fontScale;
  return (
    <View
      accessible
      role="group"
      aria-label={`${title} ${value}, ${t(`tuners.quality.${quality}`)}`}
      style={[styles.meter, { flexBasis }]}
    >
      <View style={styles.pair}>
        <AppText variant="caption" color="textBody">
          {title}
        </AppText>
        <AppText variant="caption" isTabular>
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={title} color={QUALITY_COLORS[quality]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 10,
    padding: 14,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinking: { flexShrink: 1 },
  meters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  meter: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  skeletonName: {
    width: '36%',
    height: 14,
    marginBottom: spacing.xxl,
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceActive,
  },
  skeletonMeter: { flex: 1, height: 3, backgroundColor: colors.track },
});
