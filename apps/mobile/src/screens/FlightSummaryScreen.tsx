import Download from 'lucide-react-native/icons/download';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlightMap } from '../components/map/FlightMap';
import { useCameraFollow } from '../components/map/useCameraFollow';
import { ActionButton } from '../components/pilot/ActionButton';
import { DeletionNotice } from '../components/pilot/DeletionNotice';
import { FlightTotals } from '../components/pilot/FlightTotals';
import { ActionFailure } from '../components/pilot/ActionFailure';
import { useAction } from '../components/pilot/useAction';
import { useFlightTimes } from '../components/pilot/useFlightTimes';
import { useSharingState } from '../components/pilot/useSharingState';
import { WindTable } from '../components/pilot/WindTable';
import { selectDeletionStatus } from '../features/sharing';
import { useFeatures, usePlaceTitle } from '../hooks';
import { useAppNavigation } from '../navigation/routes';
import { Button, ConfirmSheet, IconButton, MapHeader, MapPage, StatusCapsule, Text } from '../ui';

const NOTICE_HEIGHT = 48;

export function FlightSummaryScreen(): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const navigation = useAppNavigation();
  const { isFollowing, suspendFollowing, resumeFollowing } = useCameraFollow();
  const flight = useSharingState((state) => state.flight);
  const { displayPath, lastPoint } = flight;
  const hasNotice = useSharingState(selectDeletionStatus) !== null;
  const placeTitle = usePlaceTitle(lastPoint);
  const times = useFlightTimes(flight);

  return (
    <MapPage
      renderMap={(padding) => (
        <FlightMap
          accessibilityLabel={t('summary.mapLabel')}
          balloon={lastPoint && { lat: lastPoint.lat, lon: lastPoint.lon, status: 'landed' }}
          flightPath={displayPath}
          camera={isFollowing && lastPoint ? { mode: 'fit', points: displayPath } : null}
          padding={{ ...padding, top: padding.top + (hasNotice ? NOTICE_HEIGHT : 0) }}
          onUserPan={suspendFollowing}
        />
      )}
      header={
        <MapHeader onBack={() => navigation.goBack()}>
          <StatusCapsule tone="neutral" label={t('summary.title')} />
        </MapHeader>
      }
      notices={<DeletionNotice isFloating />}
      controls={
        !isFollowing && (
          <IconButton
            variant="floating"
            icon={Maximize}
            label={t('summary.showAll')}
            onPress={resumeFollowing}
          />
        )
      }
      details={flight.windBands.metric.length > 0 ? <WindTable /> : undefined}
    >
      <View>
        <Text variant="title" role="heading">
          {placeTitle}
        </Text>
        <Text color="textSecondary">{times}</Text>
      </View>
      <FlightTotals />
      <ActionButton icon={Download} label={t('summary.export')} action={sharing.exportFlight} />
      <DeleteFlightButton />
    </MapPage>
  );
}

function DeleteFlightButton(): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runAction, hasFailed } = useAction(async () => {
    setIsConfirming(false);
    await sharing.deleteFlight();
    navigation.popToTop();
  });

  return (
    <>
      <Button
        isCompact
        variant="link"
        label={t('deleteFlight.action')}
        onPress={() => setIsConfirming(true)}
      />
      {hasFailed && <ActionFailure />}
      {isConfirming && (
        <ConfirmSheet
          title={t('deleteFlight.title')}
          body={t('deleteFlight.body')}
          confirmLabel={t('deleteFlight.confirm')}
          cancelLabel={t('deleteFlight.cancel')}
          onConfirm={runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
