import type { ReactNode } from 'react';
import { useOpenUrl } from '../../hooks/settings/useOpenUrl';
import { Icon, type IconName } from '../Icon';
import { SettingsRow } from './SettingsRow';

type Props = { icon: IconName; title: string; url: string };

export function LinkRow({ url, ...rowProps }: Props): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <SettingsRow
      {...rowProps}
      value={<Icon name="open-in-new" size={18} color="textMuted" />}
      hasChevron={false}
      onPress={() => openUrl(url)}
    />
  );
}
