import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFeatures, useServices } from '../../hooks';
import { dayTheme, radii, sizes, spacing, useTheme } from '../../theme';
import { Card, QrCode, Text, Touchable } from '../../ui';
import { ActionFailure } from './ActionFailure';
import { useAction } from './useAction';

const QR_CODE_SIZE = 148;
const COPY_FEEDBACK_DURATION_MS = 2500;

export function ShareLinkCard({ link }: { link: string }): ReactElement {
  const { t } = useTranslation('pilot');
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('link.qrCode')} style={styles.qrCode}>
        <QrCode value={link} size={QR_CODE_SIZE} />
      </View>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('link.scanHint')}
      </Text>
      <CopyLinkButton link={link} />
    </Card>
  );
}

function CopyLinkButton({ link }: { link: string }): ReactElement {
  const { t } = useTranslation('pilot');
  const { colors, tones } = useTheme();
  const { clock } = useServices();
  const { sharing } = useFeatures();
  const [isCopied, setIsCopied] = useState(false);
  const { runAction, hasFailed } = useAction(async () => {
    await sharing.copyLink();
    setIsCopied(true);
  });

  useEffect(() => {
    if (isCopied) return clock.startTimer(() => setIsCopied(false), COPY_FEEDBACK_DURATION_MS);
  }, [clock, isCopied]);

  const { fill, text } = isCopied ? tones.success : { fill: colors.fill, text: colors.text };
  const Icon = isCopied ? Check : Copy;
  return (
    <>
      <Touchable
        aria-label={t(isCopied ? 'link.copied' : 'link.copy')}
        aria-live="polite"
        onPress={runAction}
        style={[styles.copyButton, { backgroundColor: fill }]}
      >
        <Text
          variant={isCopied ? 'bodyStrong' : 'body'}
          numberOfLines={1}
          style={[styles.link, { color: text }]}
        >
          {isCopied ? t('link.copied') : link.replace(/^https?:\/\//, '')}
        </Text>
        <Icon size={22} color={text} />
      </Touchable>
      {hasFailed && <ActionFailure />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
  // Scanners need dark modules inside a light margin, at night too.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: dayTheme.colors.background,
  },
  copyButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
  },
  link: { flex: 1 },
});
