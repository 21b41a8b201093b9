import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Group,
  MAX_GROUP_NAME_LENGTH,
  renameGroupRequestSchema,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../../context/SessionContext';
import { useGroupMutation } from '../../../hooks/groups/useGroupMutation';
import { renameGroup } from '../../../services/groups.service';
import { Button } from '../../Button';
import { FormTextField } from '../../forms/FormTextField';
import { Sheet } from '../../overlays/Sheet';

type Props = { group: Group; onClose: () => void };

export function RenameGroupSheet({ group, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { name: group.name },
    resolver: zodResolver(renameGroupRequestSchema, {
      error: () => t('common.validation.name'),
    }),
  });
  const { isPending, mutate } = useGroupMutation({
    mutationFn: (name: string) => renameGroup(api, group.id, name),
  });
  const submitForm = handleSubmit(({ name }) =>
    mutate(name, { onSuccess: onClose }),
  );

  return (
    <Sheet
      title={t('groups.rename')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('groups.name')}
        maxLength={MAX_GROUP_NAME_LENGTH}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
