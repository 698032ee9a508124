import CloudOff from 'lucide-react-native/icons/cloud-off';
import Gauge from 'lucide-react-native/icons/gauge';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ShareIcon from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../components/pilot/ActionButton';
import { ShareCountdown, ShareCountdownSkeleton } from '../components/pilot/ShareCountdown';
import { SharingEndedPage } from '../components/pilot/SharingEndedPage';
import { ShareLinkCard } from '../components/pilot/ShareLinkCard';
import { ShareWarnings } from '../components/pilot/ShareWarnings';
import { StopSharingButton } from '../components/pilot/StopSharingButton';
import { TextMessageButton } from '../components/pilot/TextMessageButton';
import { useSharingState } from '../components/pilot/useSharingState';
import {
  selectOffersTextMessage,
  type ActiveShare,
  type RegistrationFailure,
} from '../features/sharing';
import { useFeatures } from '../hooks';
import { useAppNavigation } from '../navigation/routes';
import { useLocationIntent } from '../navigation/useLocationIntent';
import { radii, sizes } from '../theme';
import { Button, EmptyState, IconDisc, Notice, Page, Skeleton, useScaledFrameHeight } from '../ui';

const MIN_HEIGHT_FOR_LINK_CARD = 740;

export function ShareScreen(): ReactElement {
  const share = useSharingState((state) => state.share);
  switch (share.status) {
    case 'creating':
      return <CreatingPage />;
    case 'failed':
      return <FailedPage cause={share.cause} />;
    case 'active':
      return <ActivePage share={share} />;
    default:
      return <SharingEndedPage />;
  }
}

function ActivePage({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation('pilot');
  const { sharing } = useFeatures();
  const navigation = useAppNavigation();
  const isQueued = useSharingState((state) => state.upload.status === 'queued');
  const offersTextMessage = useSharingState(selectOffersTextMessage);
  // Without room, the card goes below the buttons, so that they need no scrolling.
  const hasRoomForLinkCard =
    useScaledFrameHeight() >= MIN_HEIGHT_FOR_LINK_CARD && !offersTextMessage;
  return (
    <Page
      title={t(isQueued ? 'queued.pageTitle' : 'link.title')}
      onBack={() => navigation.goBack()}
    >
      <ShareCountdown share={share} />
      <ShareWarnings share={share} />
      {isQueued && (
        <Notice tone="warning" icon={CloudOff} title={t('queued.title')} body={t('queued.body')} />
      )}
      {offersTextMessage && <TextMessageButton variant="contrast" />}
      {hasRoomForLinkCard && <ShareLinkCard link={share.link} />}
      <ActionButton icon={ShareIcon} label={t('link.send')} action={sharing.sendLink} />
      <Button
        variant="secondary"
        icon={Gauge}
        label={t('pilotView')}
        onPress={() => navigation.navigate('PilotView')}
      />
      {!hasRoomForLinkCard && <ShareLinkCard link={share.link} />}
      <StopSharingButton variant="link" />
    </Page>
  );
}

function CreatingPage(): ReactElement {
  const { t } = useTranslation(['pilot', 'common']);
  const { sharing } = useFeatures();
  const navigation = useAppNavigation();

  function cancelSharing(): void {
    sharing.stopSharing();
    navigation.goBack();
  }

  return (
    <Page
      title={t('creating.title')}
      onBack={() => navigation.goBack()}
      footer={<Button variant="link" label={t('common:cancel')} onPress={cancelSharing} />}
    >
      <ShareCountdownSkeleton />
      <Skeleton height={288} borderRadius={radii.xl} />
      <Skeleton height={sizes.control} borderRadius={radii.pill} />
      <Skeleton height={sizes.control} borderRadius={radii.pill} />
    </Page>
  );
}

function FailedPage({ cause }: { cause: RegistrationFailure }): ReactElement {
  const { t } = useTranslation(['pilot', 'common']);
  const navigation = useAppNavigation();
  const runIntent = useLocationIntent();
  return (
    <Page
      onBack={() => navigation.goBack()}
      footer={
        <Button
          icon={RotateCw}
          label={t('common:retry')}
          onPress={() => runIntent({ type: 'share' })}
        />
      }
    >
      <EmptyState
        illustration={<IconDisc icon={CloudOff} tone="warning" size={96} />}
        title={t('failed.title')}
        body={t(`failed.${cause}`)}
      />
    </Page>
  );
}
