import type { Category, Service } from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../common/Button';
import { Txt } from '../common/Txt';

const ICONS = {
  attached: 'car-windshield-outline',
  handed: 'hand-extended-outline',
  leftAtPremises: 'home-outline',
} as const;

/** The usual way comes first. */
const METHODS: Record<Category, (keyof typeof ICONS)[]> = {
  vehicle: ['attached', 'handed', 'leftAtPremises'],
  person: ['handed', 'leftAtPremises', 'attached'],
  animal: ['handed', 'leftAtPremises', 'attached'],
};

interface Props {
  category: Category;
  asksService: boolean;
  onPrinted: (service: Service | null) => void;
  onPost: () => void;
  onNotPrinted: () => void;
}

/** Part of the page, since iOS cannot show a modal while its print dialog is closing. */
export function PrintQuestion({
  category,
  asksService,
  onPrinted,
  onPost,
  onNotPrinted,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow justify-end gap-2">
      <Txt
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="title"
        className="pb-2 text-center"
      >
        {t(asksService ? 'printing.question.howServed' : 'printing.question.didItPrint')}
      </Txt>
      {asksService ? (
        <>
          {METHODS[category].map((method, place) => (
            <Button
              key={method}
              variant={place === 0 ? 'primary' : 'secondary'}
              icon={ICONS[method]}
              label={t(`printing.service.${method}`)}
              onPress={() => onPrinted({ method })}
            />
          ))}
          <Button
            variant="secondary"
            icon="email-outline"
            label={t('printing.service.post')}
            onPress={onPost}
          />
        </>
      ) : (
        <Button
          icon="check"
          label={t('printing.question.printed')}
          onPress={() => onPrinted(null)}
        />
      )}
      <Button variant="link" label={t('printing.question.notPrinted')} onPress={onNotPrinted} />
    </View>
  );
}
