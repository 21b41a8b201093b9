import { z } from 'zod';
import { nameSchema } from '../validation/schemas.ts';

export const customExerciseSchema = z.object({ name: nameSchema });
