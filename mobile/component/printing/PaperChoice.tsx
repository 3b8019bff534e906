import { PAPERS, type Paper } from '@field-notices/domain/printing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../common/ChoiceGroup';

interface Props {
  paper: Paper;
  onChange: (paper: Paper) => void;
}

export function PaperChoice({ paper, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceGroup
      label={t('printing.paperSize')}
      options={PAPERS.map((value) => ({ value, label: t(`printing.paper.${value}`) }))}
      value={paper}
      onChange={onChange}
    />
  );
}
