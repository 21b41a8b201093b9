/** Words that join the others, or describe shape, size and serving. */
export const IGNORED_WORD_TEXT =
  'a an and as at by for from in including of on or the to with added eaten made cooking served topped ' +
  'slice diced chopped cubed cube shredded grated crumbled halved wedge chunk piece strip floret spear ' +
  'ripe assorted crispy warm small large mini side serving portion plate glass mug scoop dollop drizzle garnish';

/** Words for a food's ordinary state, which a name may as well omit. */
export const ORDINARY_WORD_TEXT = 'raw fresh plain regular average whole sliced homemade prepacked commercial commercially prepared all type variety ' + 'flesh pulp drained separable enriched unenriched mature';

/** Forms in which a food is not served, and has several times the energy. */
export const CONCENTRATED_WORD_TEXT = 'dry dried dehydrated uncooked unprepared powder condensed concentrate';

export const COOKING_WORD_TEXT = 'cooked boiled steamed poached blanched grilled broiled chargrilled charred roast roasted baked ' + 'fried pan stir deep seared sautéed braised stewed';
