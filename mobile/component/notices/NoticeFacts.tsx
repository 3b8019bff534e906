import {
  formatDayFirst,
  formatLongDate,
  formatMoney,
  joinPresent,
  rulesFor,
  subjectSummary,
  type Notice,
} from '@field-notices/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NoticeView } from '@/services/notices/createNotices';
import { formatOfficer } from '@/utils/formatOfficer';
import { formatWhen } from '@/utils/formatWhen';
import { Card } from '../common/Card';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { NoticeChips } from './NoticeChips';

export function TermsCard({ notice, status, syncState }: NoticeView): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Txt variant="heading">{subjectSummary(notice)}</Txt>
      <NoticeChips status={status} syncState={syncState} />
      <Fact strong label={t('notices.detail.penalty')} value={formatMoney(notice.penaltyCents)} />
      <Fact label={t('notices.detail.dueDate')} value={formatLongDate(notice.dueDate)} />
      <Fact label={t('notices.detail.paymentReference')} value={notice.paymentReference} />
    </Card>
  );
}

export function SubjectFacts({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const rules = rulesFor(notice.category);
  const { name, address } = rules.addressee(notice.subject);
  const person = notice.category === 'person' ? notice.subject : null;
  const id = person?.idNotSighted
    ? t('notices.detail.idNotSighted')
    : joinPresent([person?.idType, person?.idNumber]);
  return (
    <Section title={t(`common.category.${notice.category}`)}>
      <Card>
        {rules.particulars(notice.subject, notice.occurredAt).map((fact) => (
          <Fact key={fact.label} {...fact} />
        ))}
        <Fact label={t('notices.detail.addressedTo')} value={name} />
        <Fact label={t('notices.detail.address')} value={address} />
        <Fact label={t('notices.detail.dob')} value={person?.dob && formatDayFirst(person.dob)} />
        <Fact label={t('notices.detail.id')} value={id} />
      </Card>
    </Section>
  );
}

export function OffenceFacts({ notice }: { notice: Notice }): ReactElement {
  const { t } = useTranslation();
  const position = joinPresent([notice.latitude?.toFixed(5), notice.longitude?.toFixed(5)], ', ');
  return (
    <Section title={t('notices.detail.offence')}>
      <Card>
        <Txt variant="strong">
          {notice.offenceCode} · {notice.offence.description}
        </Txt>
        <Fact label={t('notices.detail.legislation')} value={notice.offence.legislationRef} />
        <Fact label={t('notices.detail.occurredAt')} value={formatWhen(notice.occurredAt)} />
        <Fact label={t('notices.detail.place')} value={notice.address} />
        <Fact label={t('notices.detail.gps')} value={position} />
        <Fact label={t('notices.detail.notes')} value={notice.notes} />
      </Card>
    </Section>
  );
}

export function RecordFacts({
  notice,
  printedAt,
  service,
  backOfficeId,
}: NoticeView): ReactElement {
  const { t } = useTranslation();
  const why =
    service?.method === 'post' ? [t(`printing.reason.${service.reason}`), service.note] : [];
  return (
    <Section title={t('notices.detail.record')}>
      <Card>
        <Fact label={t('notices.detail.issuedBy')} value={formatOfficer(notice.officer)} />
        <Fact
          label={t('notices.detail.printed')}
          value={printedAt ? formatWhen(printedAt) : t('notices.detail.notPrinted')}
        />
        <Fact
          label={t('notices.detail.served')}
          value={service && joinPresent([t(`printing.service.${service.method}`), ...why], ' · ')}
        />
        <Fact label={t('notices.detail.backOfficeId')} value={backOfficeId} />
      </Card>
    </Section>
  );
}
