import type { ShotLabel } from '@field-notices/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours } from '@/component/common/colours';
import { Icon } from '@/component/common/Icon';
import { Tappable } from '@/component/common/Tappable';
import { Txt } from '@/component/common/Txt';

interface Props {
  number: number;
  label: ShotLabel | null;
  uri?: string;
  saving?: boolean;
  /** Why there is no picture. */
  problem?: string;
  onPress?: () => void;
  onLongPress?: () => void;
  children?: ReactNode;
}

export function PhotoTile({
  number,
  label,
  uri,
  saving = false,
  problem,
  onPress,
  onLongPress,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const name = t('evidence.photoNumber', { number });
  const shot = label && t(`evidence.shots.${label}`);
  const waiting = problem ?? t(saving ? 'evidence.saving' : 'common.loading');

  return (
    // Wider under large text, so that its label does not break in the middle of a word.
    <View
      className="w-1/3 min-w-[6rem] gap-1 p-1 sm:w-1/4"
      style={fontScale > 1 && { minWidth: 96 * fontScale }}
    >
      <Tappable
        aria-label={[name, shot, !uri && waiting].filter(Boolean).join(', ')}
        // One that can't be shown can still be removed.
        disabled={!uri && !onLongPress}
        onPress={uri ? onPress : undefined}
        onLongPress={onLongPress}
        className="aspect-square items-center justify-center gap-1 overflow-hidden rounded-2xl border border-line bg-field"
      >
        {uri ? (
          <Image aria-hidden source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />
        ) : (
          <>
            {problem ? (
              <Icon name="image-off-outline" tone="label" />
            ) : (
              <ActivityIndicator aria-hidden color={colours.plum} />
            )}
            <Txt variant="small" className="px-1 text-center">
              {waiting}
            </Txt>
          </>
        )}
      </Tappable>
      <Txt variant="label" tone="ink">
        {shot ?? name}
      </Txt>
      {children}
    </View>
  );
}
