import { EVIDENCE_LIMITS, type EvidenceKind } from '@field-notices/domain';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Txt } from '@/component/common/Txt';
import type { EvidenceOverview } from '@/services/evidence/evidenceOverview';
import { countHeld } from './countHeld';

interface Props extends ComponentProps<typeof Txt> {
  overview: EvidenceOverview;
  kind: EvidenceKind;
}

export function LimitCount({ overview, kind, ...text }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Txt variant="label" aria-live="polite" {...text}>
      {t('evidence.count', { held: countHeld(overview, kind), limit: EVIDENCE_LIMITS[kind] })}
    </Txt>
  );
}
