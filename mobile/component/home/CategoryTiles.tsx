import { CATEGORIES } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CATEGORY_ICONS } from '../common/categoryIcons';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Txt } from '../common/Txt';
import { useStartDraft } from '../recording/useStartDraft';

export function CategoryTiles(): ReactElement {
  const { t } = useTranslation();
  const startDraft = useStartDraft();
  return (
    <View className="flex-row flex-wrap gap-2">
      {CATEGORIES.map((category) => (
        <Tappable
          key={category}
          aria-label={t(`home.start.${category}`)}
          onPress={() => startDraft(category)}
          className="grow gap-2 rounded-2xl border border-plum p-3"
        >
          <View className="self-end">
            <Icon name={CATEGORY_ICONS[category]} size={32} tone="plum" />
          </View>
          <Txt variant="strong">{t(`common.category.${category}`)}</Txt>
        </Tappable>
      ))}
    </View>
  );
}
