import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks';
import { Card, IconDisc, ListRow, Section, Text, type IconComponent } from '../ui';

interface TextCardProps {
  icon: IconComponent;
  title: string;
  paragraphs: string[];
}

function TextCard({ icon, title, paragraphs }: TextCardProps): ReactElement {
  return (
    <Card>
      <ListRow leading={<IconDisc icon={icon} />} title={title} />
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

export function SettingsAbout(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices();
  const credits = [t('credits.roads'), t('credits.maps'), t('credits.places'), t('credits.geoid')];
  return (
    <Section title={t('about')}>
      <TextCard icon={Info} title={t('disclaimer.title')} paragraphs={[t('disclaimer.body')]} />
      <TextCard
        icon={ShieldCheck}
        title={t('privacy.title')}
        paragraphs={[
          t('privacy.summary'),
          t('privacy.sharing'),
          t('privacy.routing'),
          t('privacy.maps'),
        ]}
      />
      <TextCard icon={Database} title={t('credits.title')} paragraphs={credits} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('version', { version: appVersion })}
      </Text>
    </Section>
  );
}
