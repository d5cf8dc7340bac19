import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { LOG_CAP_OPTIONS, MAX_EPG_DAYS, MIN_EPG_DAYS } from '@/configs/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/store/settings/selectors';
import { settingsChanged } from '@/store/settings/slice';
import { colors, sizes } from '@/themes';

import { SettingRow } from './SettingRow';

export function GuideAndLogSection(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { epgDays, logCap } = useAppSelector(selectSettings);

  return (
    <>
      <SettingRow icon="calendar-days" title={t('epgDays.title')} caption={t('epgDays.caption')}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={t('epgDays.decrease')}
            disabled={epgDays <= MIN_EPG_DAYS}
            onPress={() => dispatch(settingsChanged({ epgDays: epgDays - 1 }))}
            style={styles.stepButton}
          />
          <AppText variant="rowTitle" isTabular aria-live="polite">
            {t('epgDays.value', { count: epgDays })}
          </AppText>
          <IconButton
            icon="plus"
            label={t('epgDays.increase')}
            disabled={epgDays >= MAX_EPG_DAYS}
            onPress={() => dispatch(settingsChanged({ epgDays: epgDays + 1 }))}
            style={styles.stepButton}
          />
        </View>
      </SettingRow>
      <SettingRow icon="scroll-text" title={t('logCap.title')} caption={t('logCap.caption')}>
        <SegmentedControl
          label={t('logCap.title')}
          options={LOG_CAP_OPTIONS.map(value => ({ value, title: String(value) }))}
          value={logCap}
          onChange={value => dispatch(settingsChanged({ logCap: value }))}
        />
      </SettingRow>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: sizes.radius,
    backgroundColor: colors.surfaceRaised,
  },
  stepButton: { width: 72, height: sizes.control },
});
