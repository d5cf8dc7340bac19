import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { selectNowSeconds } from '@/store/lifecycle/selectors';
import { colors, fontFamilies, sizes } from '@/themes';

import { getOffsetX, MAX_WIDTH_SCALE } from './geometry';
import { useGrid } from './GridContext';

const LINE_WIDTH = 2;

/** Wider than any label, which is centred in it. */
const LABEL_FRAME_WIDTH = 160;

/** It is drawn behind the translucent cells, so that it never covers a title. */
export const CurrentTimeLine = memo(function CurrentTimeLine(): ReactNode {
  const { geometry } = useGrid();
  const left = getOffsetX(geometry, useAppSelector(selectNowSeconds)) - LINE_WIDTH / 2;
  return <View testID="guide-time-line" style={[styles.line, { left }]} />;
});

export const CurrentTimeLabel = memo(function CurrentTimeLabel(): ReactNode {
  const { formatTime } = useFormatters();
  const { geometry } = useGrid();
  const nowSeconds = useAppSelector(selectNowSeconds);
  const left = getOffsetX(geometry, nowSeconds) - LABEL_FRAME_WIDTH / 2;
  return (
    <View testID="guide-time-label" style={[styles.labelFrame, { left }]}>
      <View style={styles.stem} />
      <View style={styles.label}>
        <AppText
          variant="caption"
          color="textOnFill"
          maxFontSizeMultiplier={MAX_WIDTH_SCALE}
          isTabular
          style={styles.text}
        >
          {formatTime(nowSeconds)}
        </AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.accentFill,
  },
  labelFrame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: LABEL_FRAME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stem: {
    position: 'absolute',
    top: '50%',
    bottom: 0,
    width: LINE_WIDTH,
    backgroundColor: colors.accentFill,
  },
  label: { paddingHorizontal: 6, borderRadius: sizes.radius, backgroundColor: colors.accentFill },
  text: { fontFamily: fontFamilies.bold, fontSize: 12 },
});
