import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { TONES } from '@/component/common/tones';
import { Txt } from '@/component/common/Txt';

interface Props {
  tone: 'bad' | 'wait';
  message: string;
  onPress: () => void;
}

/** An error or a warning on Review, which leads to the place to put it right. */
export function Doubt({ tone, message, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { ground, ink, icon } = TONES[tone];
  return (
    <Tappable
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-2 ${ground}`}
    >
      <Icon name={icon} tone={ink} />
      <Txt tone={ink} className="flex-1">
        {message}
      </Txt>
      <Txt variant="strong" tone={ink}>
        {t('recording.review.edit')}
      </Txt>
    </Tappable>
  );
}
