import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../../components/molecules/ListRow';
import { RadioRow } from '../../../components/molecules/RadioRow';
import { Dialog } from '../../../components/organisms/Dialog';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useStores';

const CHOICES = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const appearance = useSetting('appearance');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('settings.appearance.title');
  return (
    <>
      <ListRow
        icon={Moon}
        title={title}
        subtitle={t(`settings.appearance.${appearance}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={title}
          actions={[]}
          dismissLabel={t('common.done')}
          onDismiss={() => setIsOpen(false)}
        >
          <View role="radiogroup">
            {CHOICES.map(({ value, icon }) => (
              <RadioRow
                key={value}
                icon={icon}
                title={t(`settings.appearance.${value}`)}
                isChecked={value === appearance}
                onPress={() => settings.setState({ appearance: value })}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
