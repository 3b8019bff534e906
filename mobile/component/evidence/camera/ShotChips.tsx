import { SUGGESTED_SHOTS, type Category, type ShotLabel } from '@field-notices/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';

/** Leaves the chip before the chosen one partly in view. */
const PEEK = 64;

interface Props {
  category: Category;
  taken: (ShotLabel | null)[];
  label: ShotLabel | null;
  onChoose: (label: ShotLabel | null) => void;
}

export function ShotChips({ category, taken, label, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const row = useRef<ScrollView>(null);
  const offsets = useRef(new Map<ShotLabel | null, number>());
  const reveal = (): void =>
    row.current?.scrollTo({ x: Math.max(0, (offsets.current.get(label) ?? 0) - PEEK) });
  useEffect(reveal, [label]);

  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center"
      >
        <View
          role="radiogroup"
          aria-label={t('evidence.camera.shotLabel')}
          className="flex-row gap-2 px-4 py-2"
        >
          {[...SUGGESTED_SHOTS[category], null].map((shot) => {
            const name = t(`evidence.shots.${shot ?? 'other'}`);
            const chosen = shot === label;
            const done = shot !== null && taken.includes(shot);
            const ink = chosen ? 'ink' : 'page';
            return (
              <Tappable
                key={shot ?? 'other'}
                role="radio"
                aria-checked={chosen}
                aria-label={done ? t('evidence.camera.taken', { shot: name }) : name}
                onPress={() => onChoose(shot)}
                onLayout={({ nativeEvent }) => {
                  offsets.current.set(shot, nativeEvent.layout.x);
                  if (chosen) reveal();
                }}
                className={`flex-row items-center gap-1 rounded-3xl px-4 ${chosen ? 'bg-highlight' : 'bg-charcoal'}`}
              >
                {done && <Icon name="check" size={18} tone={ink} />}
                <Txt variant="label" tone={ink}>
                  {name}
                </Txt>
              </Tappable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
