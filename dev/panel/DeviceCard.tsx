import { LANGUAGES } from '@downwind/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { Action, Card, Choice } from './controls';
import type { Appearance } from './PhoneFrame';
import { SettingChoice, SettingToggle } from './settingControls';

const ORIENTATIONS = [
  ['portrait', 'Portrait'],
  ['landscape', 'Landscape'],
] as const;
const COLOR_SCHEMES = [
  ['light', 'Day'],
  ['dark', 'Night'],
] as const;
const LANGUAGE_CHOICES = [
  [null, 'Auto'] as const,
  ...LANGUAGES.map((language) => [language, language.toUpperCase()] as const),
];

interface DeviceCardProps {
  appearance: Appearance;
  onAppearanceChange: (appearance: Appearance) => void;
  onRestart: () => void;
}

export function DeviceCard({
  appearance,
  onAppearanceChange,
  onRestart,
}: DeviceCardProps): ReactElement {
  function reinstallApp(): void {
    onRestart();
    sessionStorage.clear();
  }

  return (
    <Card title="Phone" icon={Smartphone}>
      <Choice
        label="Orientation"
        value={appearance.orientation}
        choices={ORIENTATIONS}
        onChange={(orientation) => onAppearanceChange({ ...appearance, orientation })}
      />
      <Choice
        label="Theme"
        value={appearance.colorScheme}
        choices={COLOR_SCHEMES}
        onChange={(colorScheme) => onAppearanceChange({ ...appearance, colorScheme })}
      />
      <SettingChoice label="Language" name="language" choices={LANGUAGE_CHOICES} />
      <SettingToggle label="Mute the speaker" name="isMuted" />
      <div className="actions">
        <Action label="Kill and reopen" onClick={onRestart} />
        <Action label="Reinstall" onClick={reinstallApp} />
      </div>
    </Card>
  );
}
