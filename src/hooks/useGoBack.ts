import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes this screen. It does nothing once the screen has lost focus,
 * because a second tap or a late result would close the screen below.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
