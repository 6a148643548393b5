import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

import { useShortcut } from '@/hooks/keyboard/useShortcut';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { TABS } from './screens';

export function useNavigationShortcuts(): void {
  const navigation = use(NavigationContainerRefContext);
  const isDispatcher = useHasRole('dispatcher');
  const { setIsSearchRequested } = useMapWorkspace();

  function openRoute(name: string, params?: object): void {
    if (navigation?.getCurrentRoute()?.name !== name) {
      navigation?.dispatch(CommonActions.navigate(name, params));
    }
  }

  function closeScreen(): void {
    const screenName = navigation?.getCurrentRoute()?.name;
    if (!TABS.some(({ name }) => name === screenName)) {
      navigation?.goBack();
    }
  }

  function openSearch(): void {
    openRoute('map', { pop: true, screen: 'Map' });
    setIsSearchRequested(true);
  }

  useShortcut('openMap', () => openRoute('map'));
  useShortcut('openTasks', () => openRoute('tasks'));
  useShortcut('openMessages', () => openRoute('messages'));
  useShortcut('openReports', () => openRoute('reports'));
  useShortcut('openSettings', () => openRoute('settings'));
  useShortcut('newTask', () => openRoute('NewTask'), isDispatcher);
  useShortcut('newOperation', () => openRoute('NewOperation'), isDispatcher);
  useShortcut('alert', () => openRoute('NewAlert'), isDispatcher);
  useShortcut('search', openSearch);
  useShortcut('close', closeScreen);
}
