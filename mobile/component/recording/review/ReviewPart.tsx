import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';
import type { ReviewLine } from './reviewParts';

/** A longer value takes a whole row. */
const HALF_ROW_CHARACTERS = 16;

interface Props {
  lines: ReviewLine[];
  onEdit: (field: string) => void;
}

export function ReviewPart({ lines, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap rounded-2xl border border-line p-2">
      {lines.map(({ field, label, value }) => (
        <Tappable
          key={label}
          aria-label={t('recording.review.editLabel', { label, value })}
          onPress={() => onEdit(field)}
          className={`shrink grow px-2 py-1 ${value.length > HALF_ROW_CHARACTERS ? 'basis-full' : 'min-w-[50%]'}`}
        >
          <Txt variant="small">{label}</Txt>
          <Txt variant={field === 'subject.rego' ? 'figure' : 'body'}>{value}</Txt>
        </Tappable>
      ))}
    </View>
  );
}
