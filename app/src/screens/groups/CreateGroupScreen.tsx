import { zodResolver } from '@hookform/resolvers/zod';
import {
  createGroupRequestSchema,
  DEFAULT_SHARE_FLAGS,
  MAX_GROUP_NAME_LENGTH,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { ShareFlagsSection } from '../../components/groups/ShareFlagsSection';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApi } from '../../context/SessionContext';
import { useGroupMutation } from '../../hooks/groups/useGroupMutation';
import { useCacheGroup } from '../../hooks/groups/useGroups';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createGroup } from '../../services/groups.service';
import type { GroupsScreenProps } from '../../types/routes/groups.type';

export function CreateGroupScreen({
  navigation,
}: GroupsScreenProps<'CreateGroup'>): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const cacheGroup = useCacheGroup();
  const [id] = useState(() => createUuid());
  const [shareFlags, setShareFlags] = useState(DEFAULT_SHARE_FLAGS);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(createGroupRequestSchema, {
      error: () => t('common.validation.name'),
    }),
  });
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const { isPending, mutate } = useGroupMutation({
    mutationFn: (name: string) => createGroup(api, { id, name, shareFlags }),
    onSuccess(group) {
      cacheGroup(group);
      leaveScreen(() => navigation.replace('Group', { groupId: group.id }));
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('groups.create.title')} />}
      footer={
        <Button
          label={t('groups.create.submit')}
          isLoading={isPending}
          onPress={handleSubmit(({ name }) => mutate(name))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.create.placeholder')}
        icon="account-group-outline"
        maxLength={MAX_GROUP_NAME_LENGTH}
        autoFocus
      />
      <ShareFlagsSection
        shareFlags={shareFlags}
        onChange={changedFlags =>
          setShareFlags({ ...shareFlags, ...changedFlags })
        }
      />
    </Screen>
  );
}
