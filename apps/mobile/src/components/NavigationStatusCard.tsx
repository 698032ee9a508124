import CircleCheck from 'lucide-react-native/icons/circle-check';
import Navigation from 'lucide-react-native/icons/navigation';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFeatures } from '../hooks';
import { IconDisc } from '../ui';
import { StatusRow } from './StatusRow';

/** On Home: leads back to a running navigation, or to the outcome that the user has not seen. */
export function NavigationStatusCard({ onPress }: { onPress: () => void }): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { store } = useFeatures().guidance;
  const status = useStore(store, ({ session }) => session?.status);
  const failureCause = useStore(store, ({ session }) => session?.failure?.cause);
  if (!status) return null;

  const rowProps = { subtitle: t('card.open'), onPress };
  if (status === 'arrived') {
    return (
      <StatusRow
        {...rowProps}
        title={t('status.arrived')}
        leading={<IconDisc icon={CircleCheck} tone="success" />}
      />
    );
  }
  if (status === 'failed' && failureCause) {
    return (
      <StatusRow
        {...rowProps}
        title={t(`failure.${failureCause}.title`)}
        leading={<IconDisc icon={RouteOff} tone="warning" />}
      />
    );
  }
  return (
    <StatusRow
      {...rowProps}
      title={t('card.navigating')}
      leading={<IconDisc icon={Navigation} tone="info" />}
    />
  );
}
