import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP, PAGE_PADDING } from '../../constants/layout';
import { useGroups } from '../../hooks/groups/useGroups';
import { SegmentedControl } from '../forms/SegmentedControl';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Column } from '../layout/Stack';
import { StaleDataNotice } from './QueryStates';

const GROUP_TABS = ['feed', 'challenges', 'members'] as const;

export type GroupTab = (typeof GROUP_TABS)[number];
type Props = {
  name: string;
  selectedTab: GroupTab;
  onSelectTab: (tab: GroupTab) => void;
  onInvite: () => void;
};

export function GroupHeader({
  name,
  selectedTab,
  onSelectTab,
  onInvite,
}: Props): ReactNode {
  const { t } = useTranslation();
  const query = useGroups();
  return (
    <>
      <ScreenHeader title={name}>
        <IconButton
          icon="account-plus-outline"
          label={t('groups.invite.title')}
          onPress={onInvite}
        />
      </ScreenHeader>
      <Column gap={GAP} style={styles.tabs}>
        <SegmentedControl
          label={name}
          values={GROUP_TABS}
          selectedValue={selectedTab}
          getLabel={tab => t(`groups.tabs.${tab}`)}
          onSelect={onSelectTab}
        />
        <StaleDataNotice query={query} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: PAGE_PADDING, paddingTop: 4, paddingBottom: GAP },
});
