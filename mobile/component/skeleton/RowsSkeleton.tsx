import type { ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colours } from '../common/colours';

const GAP = 12;

interface Props {
  rows?: number;
  rowHeight?: number;
}

export function RowsSkeleton({ rows = 3, rowHeight = 84 }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ContentLoader
        width="100%"
        height={rows * (rowHeight + GAP)}
        backgroundColor={colours.field}
        foregroundColor={colours.line}
      >
        {Array.from({ length: rows }, (_, row) => (
          <Rect key={row} y={row * (rowHeight + GAP)} rx={16} width="100%" height={rowHeight} />
        ))}
      </ContentLoader>
    </View>
  );
}
