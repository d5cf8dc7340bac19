import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
// The replacement, ReanimatedSwipeable, needs a library that the app does not otherwise use.
import Swipeable from 'react-native-gesture-handler/Swipeable';

import { colors, spacing } from '@/themes';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowAction {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** Reveals `actions` on a swipe. The row must also offer them through a visible control. */
export function SwipeableRow({
  actions,
  children,
}: PropsWithChildren<{ actions: RowAction[] }>): ReactNode {
  const swipeableRef = useRef<Swipeable>(null);

  function renderActions(): ReactNode {
    return (
      <View aria-hidden style={styles.actions}>
        {actions.map(({ title, icon, isDestructive, onPress }) => (
          <Touchable
            key={title}
            label={title}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, isDestructive && styles.destructive]}
          >
            <Icon name={icon} size={20} color="textOnFill" />
            <AppText variant="caption" color="textOnFill">
              {title}
            </AppText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.track,
  },
  destructive: { backgroundColor: colors.recordFill },
});
