import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { usePlanWorkout } from '../../hooks/workouts/usePlanWorkout';
import { useStartWorkout } from '../../hooks/workouts/useStartWorkout';
import type { WorkoutsNavigation } from '../../types/routes/workouts.type';
import { Button } from '../Button';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';

export function NewWorkoutButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<WorkoutsNavigation>();
  const { startNewWorkout } = useStartWorkout();
  const planWorkout = usePlanWorkout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const items: MenuItem[] = [
    {
      label: t('workouts.new.start'),
      description: t('workouts.new.startHint'),
      picture: 'lifting',
      onPress: startNewWorkout,
    },
    {
      label: t('workouts.new.plan'),
      description: t('workouts.new.planHint'),
      picture: 'calendar',
      onPress: planWorkout,
    },
    {
      label: t('workouts.new.log'),
      description: t('workouts.new.logHint'),
      picture: 'stopwatch',
      onPress: () => navigation.navigate('LogActivity'),
    },
    {
      label: t('programs.create'),
      description: t('programs.createHint'),
      picture: 'clipboard',
      onPress: () =>
        navigation.navigate('ProgramEditor', { programId: createUuid() }),
    },
  ];

  return (
    <>
      <Button
        label={t('workouts.new.label')}
        icon="plus"
        variant="tonal"
        isCompact
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('workouts.new.title')}
          items={items}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
