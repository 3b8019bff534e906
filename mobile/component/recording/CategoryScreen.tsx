import { CATEGORIES } from '@field-notices/domain';
import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '@/component/common/Button';
import { CATEGORY_ICONS } from '@/component/common/categoryIcons';
import { colours } from '@/component/common/colours';
import { Header } from '@/component/common/Header';
import { Icon } from '@/component/common/Icon';
import { Screen } from '@/component/common/Screen';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import { LoadingStep } from './parts/LoadingStep';
import { useCategory } from './useCategory';

// iOS draws a wheel of its own height. Android and browsers draw a drop-down.
const PICKER_STYLE = Platform.select({
  ios: {},
  default: {
    minHeight: 56,
    color: colours.ink,
    fontSize: 18,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
});

export function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { category, choose, start } = useCategory();
  if (!category) return <LoadingStep />;
  return (
    <Screen
      header={<Header title={t('recording.category.title')} />}
      footer={<Button label={t('common.next')} onPress={() => start(category)} />}
    >
      <View className="grow items-center justify-center gap-6">
        <View
          role="radiogroup"
          aria-label={t('recording.category.choices')}
          className="flex-row flex-wrap justify-center gap-2"
        >
          {CATEGORIES.map((each) => (
            <Tappable
              key={each}
              role="radio"
              aria-checked={each === category}
              onPress={() => choose(each)}
              className="items-center gap-2"
            >
              <View className={`rounded-full p-6 ${each === category ? 'bg-plum' : 'bg-field'}`}>
                <Icon
                  name={CATEGORY_ICONS[each]}
                  size={40}
                  tone={each === category ? 'page' : 'label'}
                />
              </View>
              <Txt variant={each === category ? 'strong' : 'body'}>
                {t(`common.category.${each}`)}
              </Txt>
            </Tappable>
          ))}
        </View>
        <Txt tone="label" className="min-h-20 px-4 text-center">
          {t(`recording.category.about.${category}`)}
        </Txt>
      </View>
      <View className="gap-1.5">
        <Txt variant="label" className="px-1">
          {t('recording.category.label')}
        </Txt>
        <View className="rounded-[26px] bg-field px-4">
          <Picker
            aria-label={t('recording.category.label')}
            accessibilityLabel={t('recording.category.label')}
            mode="dropdown"
            selectedValue={category}
            onValueChange={choose}
            dropdownIconColor={colours.ink}
            itemStyle={{ color: colours.ink }}
            style={PICKER_STYLE}
          >
            {CATEGORIES.map((each) => (
              <Picker.Item key={each} value={each} label={t(`common.category.${each}`)} />
            ))}
          </Picker>
        </View>
      </View>
    </Screen>
  );
}
