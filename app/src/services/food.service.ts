import { type Food, foodSchema } from '@sorrel/domain';
import { z } from 'zod';
import type { ApiClient } from './apiClient';

const foodListSchema = z.array(foodSchema);

export async function searchFoods(
  api: ApiClient,
  query: string,
  signal?: AbortSignal,
): Promise<Food[]> {
  const response = await api.get('/foods', { params: { q: query }, signal });
  return foodListSchema.parse(response.data);
}

export async function listCommonFoods(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Food[]> {
  const response = await api.get('/foods/common', { signal });
  return foodListSchema.parse(response.data);
}

export async function getFoodByBarcode(
  api: ApiClient,
  gtin: string,
  signal?: AbortSignal,
): Promise<Food> {
  const response = await api.get(`/foods/barcode/${gtin}`, { signal });
  return foodSchema.parse(response.data);
}
