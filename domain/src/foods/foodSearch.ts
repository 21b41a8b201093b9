import { z } from 'zod';

export const MAX_FOOD_QUERY_LENGTH = 200;

export const foodSearchSchema = z.object({
  q: z.string().max(MAX_FOOD_QUERY_LENGTH),
});

export type FoodSearch = z.infer<typeof foodSearchSchema>;
