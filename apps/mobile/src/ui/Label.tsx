import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../theme';
import { Text } from './Text';

interface LabelProps {
  children: string;
  color?: ColorName;
}

/** Uppercases by the text's language: `textTransform` turns the Turkish "i" into "I", not "İ". */
export function Label({ children, color = 'textSecondary' }: LabelProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Text variant="label" color={color} maxFontSizeMultiplier={1.5}>
      {children.toLocaleUpperCase(i18n.language)}
    </Text>
  );
}
