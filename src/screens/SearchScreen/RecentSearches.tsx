import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useAppDispatch } from '@/hooks/useStore';
import { recentSearchesCleared, recentSearchAdded } from '@/store/preferences/slice';
import { spacing } from '@/themes';

interface RecentSearchesProps {
  /** Newest first. */
  searches: string[];
  onSelect: (text: string) => void;
}

/** Rows where they have a pane of their own, and otherwise one line of chips. */
export function RecentSearches({ searches, onSelect }: RecentSearchesProps): ReactNode {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useAppDispatch();
  const { isWide } = useBreakpoint();

  function repeatSearch(text: string): void {
    Keyboard.dismiss();
    dispatch(recentSearchAdded(text));
    onSelect(text);
  }

  const Item = isWide ? ListRow : Chip;
  const items = searches.map(text => (
    <Item key={text} title={text} icon="history" onPress={() => repeatSearch(text)} />
  ));
  return (
    <View>
      <View style={styles.heading}>
        <SectionLabel title={t('recent.title')} style={styles.label} />
        <Button
          title={t('common:clear')}
          label={t('recent.clear')}
          variant="plain"
          isSmall
          onPress={() => dispatch(recentSearchesCleared())}
        />
      </View>
      {isWide ? items : <ChipRow>{items}</ChipRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  label: { flex: 1, paddingTop: spacing.sm },
});
