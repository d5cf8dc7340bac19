import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { ProgrammeLayoutName } from '@/components/programme/ProgrammeLayout';
import { colors, sizes, spacing } from '@/themes';

import { Screen, useListPadding } from './Screen';

const TITLE_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The scroll offsets between which the title bar fades in: before text reaches the back button. */
const TITLE_BAR_OFFSETS = { stack: [100, 150], columns: [8, 32] };

interface ProgrammeScreenProps {
  title: string;
  renderContent: (layout: ProgrammeLayoutName) => ReactNode;
}

/** A pushed screen that starts with artwork. Its title bar fades in as the content scrolls. */
export function ProgrammeScreen({ title, renderContent }: ProgrammeScreenProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { width, height } = useWindowDimensions();
  const listPadding = useListPadding();
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const layout = width > height ? 'columns' : 'stack';
  const titleBarOpacity = scrollOffset.interpolate({
    inputRange: TITLE_BAR_OFFSETS[layout],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <Screen>
      <View style={styles.filling}>
        <IconButton
          icon="arrow-left"
          label={t('back')}
          variant="overlay"
          onPress={goBack}
          style={styles.backButton}
        />
        <Animated.ScrollView
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollOffset } } }], {
            useNativeDriver: true,
          })}
          scrollEventThrottle={16}
          contentContainerStyle={listPadding}
        >
          {renderContent(layout)}
        </Animated.ScrollView>
        <Animated.View aria-hidden style={[styles.titleBar, { opacity: titleBarOpacity }]}>
          <AppText variant="heading" numberOfLines={1}>
            {title}
          </AppText>
        </Animated.View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  backButton: { position: 'absolute', top: spacing.sm, left: spacing.sm, zIndex: 1 },
  titleBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: TITLE_BAR_HEIGHT,
    justifyContent: 'center',
    paddingLeft: TITLE_BAR_HEIGHT,
    paddingRight: sizes.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
