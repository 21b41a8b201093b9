export * from './food.ts';
export * from './foodPictures.data.ts';
export * from './foodSearch.ts';
export * from './isCommonFood.ts';
export * from './searchText.ts';
export * from './selectFoodPicture.ts';
