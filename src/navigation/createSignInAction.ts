import { CommonActions, type NavigationAction, StackActions } from '@react-navigation/native';

/**
 * Opens the form of a server whose login was rejected. It replaces the Play sheet, because iOS
 * presents a screen above a modal as another modal, which would cover the dialogs and toasts.
 */
export function createSignInAction(
  serverId: string,
  currentRouteName: string | undefined,
): NavigationAction {
  return currentRouteName === 'PlaySheet'
    ? StackActions.replace('ServerForm', { serverId })
    : CommonActions.navigate('ServerForm', { serverId });
}
