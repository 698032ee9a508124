import type { Profile } from '@downwind/routing/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks';
import { Text } from '../../ui';
import type { RoutePreview } from './useRoutePreview';

/** Within the arrival radius, there is nothing left to walk. */
const MIN_WALK_DISTANCE_M = 50;

interface RoutePreviewCaptionProps {
  profile: Profile;
  /** Null while the own position is unknown. */
  preview: RoutePreview | null;
}

export function RoutePreviewCaption({ profile, preview }: RoutePreviewCaptionProps): ReactElement {
  const { t } = useTranslation(['crew', 'common']);
  const { formatDistance, formatDuration } = useFormatter();

  function describePreview(): string {
    if (!preview) return t('map.ownPositionUnknown');
    if (preview.status === 'loading') return t('preview.loading');
    if (preview.status === 'failed') return t(`preview.${preview.cause}`);
    const { distanceM, durationS, offNetworkDistanceM } = preview.route;
    return t(
      offNetworkDistanceM > MIN_WALK_DISTANCE_M ? 'preview.routeWithWalk' : 'preview.route',
      {
        duration: formatDuration(durationS).text,
        distance: formatDistance(distanceM).text,
        walk: formatDistance(offNetworkDistanceM).text,
      },
    );
  }

  return (
    <View>
      <Text
        variant="captionStrong"
        tone={preview?.status === 'failed' ? 'warning' : undefined}
        isCentered
      >
        {describePreview()}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {t(`common:offRoad.description.${profile}`)}
      </Text>
    </View>
  );
}
