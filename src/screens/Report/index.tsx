import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { LeaveGuard } from '../../components/organisms/LeaveGuard';
import { Screen } from '../../components/templates/Screen';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { ReportFields } from './components/ReportFields';
import { ReportReceipt } from './components/ReportReceipt';
import { useReportForm } from './hooks/useReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const queuedCount = useStore(useRuntime().reportQueue, ({ reports }) => reports.length);
  const { form, status, errors, updateForm, submitForm } = useReportForm(itemId);
  const isSending = status === 'sending';

  if (status === 'sent' || status === 'queued' || status === 'rateLimited') {
    return <ReportReceipt outcome={status} />;
  }

  function sendReport(): void {
    Keyboard.dismiss();
    const { reason, message, replyEmail } = submitForm();
    // The errors add to the content's height in the next frame.
    requestAnimationFrame(() => {
      if (reason) scrollRef.current?.scrollTo({ y: 0 });
      else if (message || replyEmail) scrollRef.current?.scrollToEnd();
    });
  }

  const title = t(itemId === undefined ? 'report.title.support' : 'report.title.item');
  const footer = (
    <>
      {(status === 'rejected' || status === 'queueFull') && (
        <Notice tone="error" icon={CircleAlert} message={t(`report.errors.${status}`)} />
      )}
      <Button label={t('report.send')} isLoading={isSending} onPress={sendReport} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={title} leaveAction="close" />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {isOffline && <Notice tone="neutral" icon={WifiOff} message={t('report.offline')} />}
      {queuedCount > 0 && !isSending && (
        <Notice icon={Clock} message={t('report.queuedCount', { count: queuedCount })} />
      )}
      <ReportFields itemId={itemId} form={form} errors={errors} onChange={updateForm} />
      <LeaveGuard
        isActive={form.message.trim() !== '' && !isSending}
        title={t('report.leave.title')}
        message={t('report.leave.message')}
        leaveLabel={t('report.leave.discard')}
        stayLabel={t('report.leave.stay')}
      />
    </Screen>
  );
}
