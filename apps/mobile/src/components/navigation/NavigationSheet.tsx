import ExternalLink from 'lucide-react-native/icons/external-link';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isGuided, isPastRoute, type NavSession } from '../../features/guidance';
import { useFeatures } from '../../hooks';
import { spacing } from '../../theme';
import { Badge, Button, Skeleton, Text, type IconComponent } from '../../ui';
import { BalloonStatusRow } from './BalloonStatusRow';
import { TripSummary } from './TripSummary';

function AnotherWayInButton({
  session,
  icon,
  onDetour,
}: {
  session: NavSession;
  icon?: IconComponent;
  onDetour?: () => void;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const { guidance } = useFeatures();
  return (
    <Button
      variant="secondary"
      icon={icon}
      label={t('control.anotherWayIn')}
      isBusy={session.pendingRequest?.reason === 'anotherWayIn'}
      isDisabled={session.status === 'offRoute'}
      onPress={() => {
        guidance.requestAnotherWayIn();
        onDetour?.();
      }}
      style={styles.wideButton}
    />
  );
}

function SheetSummary({
  session,
  onEnd,
}: {
  session: NavSession;
  onEnd: () => void;
}): ReactElement {
  const { t } = useTranslation('guidance');
  const endButton = (
    <Button variant="danger" label={t('control.end')} onPress={onEnd} style={styles.endButton} />
  );

  if (session.status === 'arrived') {
    return (
      <>
        <BalloonStatusRow session={session} />
        <Button variant="contrast" label={t('control.done')} onPress={onEnd} />
      </>
    );
  }
  if (!isGuided(session)) {
    return (
      <View style={styles.row}>
        <View style={[styles.summary, styles.skeleton]}>
          <Skeleton height={30} width="55%" />
          <Skeleton height={18} width="80%" />
        </View>
        {endButton}
      </View>
    );
  }

  const sourceBadge = <Badge tone="neutral" label={t(`source.${session.guidance.source}`)} />;
  if (isPastRoute(session.guidance.deviation)) {
    return (
      <>
        <BalloonStatusRow session={session}>{sourceBadge}</BalloonStatusRow>
        <View style={styles.row}>
          <AnotherWayInButton session={session} />
          {endButton}
        </View>
      </>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <TripSummary session={session} badge={sourceBadge} />
      </View>
      {endButton}
    </View>
  );
}

/** The part of the sheet that is always visible. */
export function NavigationSheet({
  session,
  onEnd,
}: {
  session: NavSession;
  onEnd: () => void;
}): ReactElement {
  const { t } = useTranslation('guidance');
  return (
    <>
      <SheetSummary session={session} onEnd={onEnd} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
        {t('sheet.disclaimer')}
      </Text>
    </>
  );
}

interface NavigationDetailsProps {
  session: NavSession;
  onHandOff: () => void;
  onLeave: () => void;
  /** Called after the request for another way in. */
  onDetour: () => void;
}

/** The part of the sheet that dragging it up reveals. */
export function NavigationDetails({
  session,
  onHandOff,
  onLeave,
  onDetour,
}: NavigationDetailsProps): ReactElement {
  const { t } = useTranslation(['guidance', 'crew']);
  const isDriving = session.guidance !== null && !isPastRoute(session.guidance.deviation);
  return (
    <>
      {isDriving && <BalloonStatusRow session={session} />}
      {isDriving && <AnotherWayInButton session={session} icon={Route} onDetour={onDetour} />}
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t('crew:handOff.open')}
        onPress={onHandOff}
      />
      <Button variant="secondary" icon={House} label={t('control.leave')} onPress={onLeave} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
  skeleton: { gap: spacing.sm, paddingVertical: 3 },
  wideButton: { flexGrow: 1, flexShrink: 1 },
  endButton: { minWidth: 88 },
});
