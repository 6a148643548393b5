import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { BottomSheet } from '@/components/molecules/BottomSheet';
import { ListRow } from '@/components/molecules/ListRow';
import type { MapTools } from '@/hooks/map/useMapTools';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { useToolActions, type ToolAction } from './useToolActions';

type Props = { tools: MapTools };

/** One button for the dispatcher's actions that a narrow window has no room for. */
export function ToolsMenu({ tools }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions: ToolAction[] = [
    {
      hint: t('mapTools.actions.newTaskHint'),
      icon: ClipboardList,
      label: t('map.newTask'),
      onPress: () => navigation.navigate('NewTask'),
    },
    ...useToolActions(tools),
  ];

  return (
    <>
      <Button label={t('mapTools.title')} onPress={() => setIsOpen(true)} variant="surface" />
      <BottomSheet onClose={() => setIsOpen(false)} title={t('mapTools.title')} visible={isOpen}>
        {actions.map(({ hint, icon, label, onPress }) => (
          <ListRow
            key={label}
            leading={<IconTile icon={icon} />}
            onPress={() => {
              setIsOpen(false);
              onPress();
            }}
            subtitle={hint}
            title={label}
          />
        ))}
      </BottomSheet>
    </>
  );
}
