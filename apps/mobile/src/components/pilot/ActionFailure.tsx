import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../ui';

export function ActionFailure(): ReactElement {
  const { t } = useTranslation('pilot');
  return (
    <Text role="alert" variant="captionStrong" tone="danger" isCentered>
      {t('actionFailed')}
    </Text>
  );
}
