import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsFavourite } from '@/store/preferences/selectors';
import { favouriteToggled } from '@/store/preferences/slice';
import { colors, sizes } from '@/themes';

import { IconButton } from '../IconButton';

interface FavouriteButtonProps {
  channelUuid: string;
  variant?: 'plain' | 'outlined';
}

/** The icon font has no filled star, so a favourite has a tinted background. */
export function FavouriteButton({ channelUuid, variant }: FavouriteButtonProps): ReactNode {
  const { t } = useTranslation('channels');
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectIsFavourite(state, channelUuid));
  return (
    <IconButton
      icon="star"
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      variant={variant}
      color={isFavourite ? 'warning' : 'text'}
      onPress={() => dispatch(favouriteToggled(channelUuid))}
      style={[variant !== 'outlined' && styles.disc, isFavourite && styles.favourite]}
    />
  );
}

const styles = StyleSheet.create({
  // The border makes the tint smaller than the touch target.
  disc: { borderRadius: sizes.touchTarget / 2, borderWidth: 4, borderColor: colors.background },
  favourite: { backgroundColor: colors.warningSurface },
});
