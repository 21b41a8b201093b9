/** Words about shape, size and serving, which do not change what a food is. */
export const PRESENTATION_WORD_TEXT =
  'sliced slice diced chopped cubed cube shredded grated crumbled halved halves wedge chunk piece strip floret spear ' +
  'fresh ripe homemade assorted mixed crispy warm small medium large mini ' +
  'side serving portion bowl plate glass mug scoop dollop drizzle garnish topping made from served topped';

/** Cooking methods. Dropping one can change the energy, so it is the later relaxation. */
export const COOKING_WORD_TEXT = 'cooked boiled steamed poached blanched grilled broiled chargrilled charred roast roasted baked toasted ' + 'fried pan stir deep seared sautéed braised stewed';

/** Words that mark a clause as stating what a food is not, or what is unknown about it. */
export const NEGATION_WORD_TEXT = 'no not without unspecified ns nfs';
