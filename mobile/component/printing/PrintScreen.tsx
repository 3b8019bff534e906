import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { Banner } from '../common/Banner';
import { Header } from '../common/Header';
import { Screen } from '../common/Screen';
import { PageSkeleton } from '../skeleton/PageSkeleton';
import { AnswerPage } from './AnswerPage';
import { PreviewPage } from './PreviewPage';
import { usePrintView } from './usePrint';

export function PrintScreen({ route, navigation }: ScreenProps<'Print'>): ReactElement {
  const { t } = useTranslation();
  const view = usePrintView(route.params.noticeId);
  const reprinting = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'NoticeDetail'),
  );
  const header = <Header title={t('printing.title')} step={reprinting ? undefined : 4} />;
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  if (view?.question) return <AnswerPage header={header} view={view} question={view.question} />;
  if (view)
    return <PreviewPage header={header} view={view} reprinting={reprinting} onLeave={goHome} />;
  return (
    <Screen header={header}>
      {view === undefined ? (
        <PageSkeleton />
      ) : (
        <Banner
          tone="bad"
          message={t('common.failures.notFound')}
          action={{ label: t('common.crash.action'), onPress: goHome }}
        />
      )}
    </Screen>
  );
}
