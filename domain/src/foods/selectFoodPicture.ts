import { FOOD_PICTURES, type FoodPicture } from './foodPictures.data.ts';
import { PICTURE_KEYWORDS } from './pictureKeywords.data.ts';
import { normalizeSearchText, splitSearchWords } from './searchText.ts';

const CLAUSE_SEPARATOR = /[,(]|\s(?:with|in|on|mit|avec|aux?|à)\s/i;

const PICTURES_BY_KEYWORD = new Map(
  FOOD_PICTURES.flatMap(picture =>
    PICTURE_KEYWORDS[picture]
      .split(', ')
      .map(keyword => [normalizeSearchText(keyword), picture] as const),
  ),
);

/** English puts the head noun last: "apple juice" is a juice. */
function findLastPicture(clause: string): FoodPicture | undefined {
  return splitSearchWords(clause)
    .map(
      (word, index, words) =>
        PICTURES_BY_KEYWORD.get(`${words[index - 1]} ${word}`) ??
        PICTURES_BY_KEYWORD.get(word),
    )
    .filter(picture => picture !== undefined)
    .pop();
}

/** Selects by the first clause of `name` that contains a keyword. */
export function selectFoodPicture(
  name: string,
  fallback: FoodPicture = 'plate',
): FoodPicture {
  for (const clause of name.split(CLAUSE_SEPARATOR)) {
    const picture = findLastPicture(clause);
    if (picture) {
      return picture;
    }
  }
  return fallback;
}
