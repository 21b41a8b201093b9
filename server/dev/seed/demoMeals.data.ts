import type { Meal } from '@sorrel/domain';

/** Amounts in g or ml, by the slug of a seeded food or the id of a demo recipe. */
type Amounts = Record<string, number>;

type DemoRecipe = { name: string; servings: number; cookedWeightG: number | null; ingredients: Amounts; steps: string[] };

export const DEMO_RECIPES: Record<string, DemoRecipe> = {
  'demo-curry': {
    name: 'Chickpea curry',
    servings: 4,
    cookedWeightG: 1200,
    ingredients: { chickpeas: 480, 'coconut-milk': 300, tomato: 400, onion: 150, 'olive-oil': 20 },
    steps: ['Soften the onion in the oil.', 'Add the spices, tomatoes and coconut milk.', 'Stir in the chickpeas and simmer for 20 minutes.'],
  },
  'demo-oats': {
    name: 'Overnight oats',
    servings: 2,
    cookedWeightG: null,
    ingredients: { oats: 120, 'semi-skimmed-milk': 300, 'chia-seeds': 20, raspberries: 120, honey: 20 },
    steps: ['Stir everything together in a jar.', 'Leave it in the fridge overnight.'],
  },
};

export const DEMO_MEALS: Record<Meal, { time: string; menus: Amounts[] }> = {
  breakfast: {
    time: '07:30',
    menus: [
      { oats: 60, 'greek-yogurt': 150, blueberries: 80, cappuccino: 240 },
      { 'wholemeal-bread': 80, 'scrambled-eggs': 120, 'orange-juice': 200 },
      { 'demo-oats': 290, cappuccino: 240 },
    ],
  },
  lunch: {
    time: '12:40',
    menus: [
      { salmon: 150, 'white-rice': 220, 'cooked-broccoli': 120 },
      { 'chicken-breast': 160, couscous: 220, 'greek-salad': 150 },
      { 'tomato-soup': 350, 'rye-bread': 120, emmental: 50 },
    ],
  },
  snacks: {
    time: '15:45',
    menus: [
      { apple: 150, almonds: 30 },
      { banana: 120, 'vanilla-skyr': 150, 'dark-chocolate': 20 },
      { 'peanut-protein-bar': 55, clementine: 140 },
    ],
  },
  dinner: {
    time: '19:10',
    menus: [
      { 'demo-curry': 300, 'basmati-rice': 200, 'green-salad': 80 },
      { 'spaghetti-bolognese': 450, parmesan: 20, 'green-salad': 80 },
      { cod: 180, 'roast-potatoes': 280, peas: 120 },
      { pizza: 320, 'green-salad': 80 },
    ],
  },
};
