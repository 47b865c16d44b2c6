import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/atoms/Icon';
import { ListRow } from '../../../components/molecules/ListRow';
import { getAreaAppearance } from '../../../config/areaAppearance';
import { canOpen } from '../../../domain/access';
import type { EssayPrompt } from '../../../domain/types';
import { useGatedNavigation } from '../../../hooks/useGatedNavigation';
import { useCatalog, useHasPremium } from '../../../hooks/useStores';
import { joinDetails } from '../../../i18n/format';

export function AssignmentRow({ prompt, isScored }: { prompt: EssayPrompt; isScored: boolean }) {
  const { t } = useTranslation();
  const openGated = useGatedNavigation();
  const area = useCatalog().areasById.get(prompt.areaId);
  const isOpen = canOpen(prompt, useHasPremium());
  const lock = (
    <View accessible role="img" aria-label={t('essays.list.locked')}>
      <Icon icon={Lock} color="textMuted" size={18} />
    </View>
  );
  return (
    <ListRow
      {...(area && getAreaAppearance(area))}
      title={prompt.title}
      subtitle={joinDetails(
        area?.shortName,
        t('essays.minutes', { count: prompt.timeLimitMin }),
        isScored && t('essays.list.scored'),
      )}
      trailing={isOpen ? undefined : lock}
      onPress={() => openGated(prompt, { name: 'EssayStart', params: { promptId: prompt.id } })}
    />
  );
}
