import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppRuntime } from '../../context/AppContext';
import { THEME_PREFERENCE } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { MenuSheet } from '../overlays/MenuSheet';
import { SettingsRow } from './SettingsRow';

const THEME_OPTIONS = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const [preference, setPreference] = useSetting(
    useAppRuntime().deviceSettings,
    THEME_PREFERENCE,
  );
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SettingsRow
        icon="theme-light-dark"
        title={t('settings.theme.title')}
        value={t(`settings.theme.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('settings.theme.title')}
          items={THEME_OPTIONS.map(({ value, icon }) => ({
            label: t(`settings.theme.${value}`),
            icon,
            isSelected: value === preference,
            onPress: () => setPreference(value),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
