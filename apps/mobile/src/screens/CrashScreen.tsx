import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { createCrashReport } from '../features/crashReport';
import { useServices } from '../hooks';
import { Button, Card, EmptyState, IconDisc, Label, Page, Text } from '../ui';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { appVersion, shareSheet, logError } = useServices();
  const report = createCrashReport(error, appVersion);
  return (
    <Page
      footer={
        <>
          <Button label={t('backToHome')} onPress={() => resetErrorBoundary()} />
          <Button
            variant="secondary"
            icon={Share}
            label={t('crash.sendReport')}
            onPress={() => void shareSheet.shareText(report).catch(logError)}
          />
        </>
      }
    >
      <EmptyState
        hasDetails
        illustration={<IconDisc icon={TriangleAlert} tone="warning" size={104} />}
        title={t('crash.title')}
        body={t('crash.body')}
      />
      <Card variant="filled">
        <Label>{t('crash.report')}</Label>
        <Text variant="caption" color="textSecondary" selectable>
          {report}
        </Text>
      </Card>
    </Page>
  );
}
