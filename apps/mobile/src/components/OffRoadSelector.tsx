import { PROFILES, type Profile } from '@downwind/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../ui';

interface OffRoadSelectorProps {
  profile: Profile;
  onChange: (profile: Profile) => void;
}

export function OffRoadSelector({ profile, onChange }: OffRoadSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = PROFILES.map((value) => ({ value, label: t(`offRoad.${value}`) }));
  return (
    <SegmentedControl
      label={t('offRoad.label')}
      options={options}
      value={profile}
      onChange={onChange}
    />
  );
}
