import type { ReactElement } from 'react';

import type { PhoneSettings } from '../phone/phoneStore';
import { Choice, Toggle, type Choices } from './controls';
import { usePhoneState, useSimulator } from './PhoneContext';

type SettingName = keyof PhoneSettings;
type BooleanSettingName = {
  [Name in SettingName]: PhoneSettings[Name] extends boolean ? Name : never;
}[SettingName];

export function SettingToggle(props: { label: string; name: BooleanSettingName }): ReactElement {
  const { label, name } = props;
  const { updatePhone } = useSimulator();
  const isOn = usePhoneState((state) => state.settings[name]);
  return <Toggle label={label} isOn={isOn} onChange={(value) => updatePhone({ [name]: value })} />;
}

interface SettingChoiceProps<Name extends SettingName> {
  label: string;
  name: Name;
  choices: Choices<PhoneSettings[Name]>;
}

export function SettingChoice<Name extends SettingName>({
  name,
  ...props
}: SettingChoiceProps<Name>): ReactElement {
  const { updatePhone } = useSimulator();
  const value = usePhoneState((state) => state.settings[name]);
  return <Choice {...props} value={value} onChange={(choice) => updatePhone({ [name]: choice })} />;
}
