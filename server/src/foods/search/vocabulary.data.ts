/** British and American terms for one food, in the singular. */
export const REGIONAL_TERMS: [british: string, american: string][] = [
  ['aubergine', 'eggplant'],
  ['beetroot', 'beet'],
  ['bicarbonate of soda', 'baking soda'],
  ['black pudding', 'blood sausage'],
  ['blackcurrant', 'black currant'],
  ['broad bean', 'fava bean'],
  ['butter bean', 'lima bean'],
  ['candyfloss', 'cotton candy'],
  ['celeriac', 'celery root'],
  ['chickpea', 'garbanzo bean'],
  ['chilli', 'chili'],
  ['coriander', 'cilantro'],
  ['cornflour', 'cornstarch'],
  ['courgette', 'zucchini'],
  ['double cream', 'heavy cream'],
  ['doughnut', 'donut'],
  ['fillet', 'filet'],
  ['filo', 'phyllo'],
  ['flavoured', 'flavored'],
  ['haricot bean', 'navy bean'],
  ['ice lolly', 'popsicle'],
  ['icing sugar', 'powdered sugar'],
  ['ketchup', 'catsup'],
  ['lasagne', 'lasagna'],
  ['linseed', 'flaxseed'],
  ['liquorice', 'licorice'],
  ['mangetout', 'snow pea'],
  ['minced beef', 'ground beef'],
  ['minced chicken', 'ground chicken'],
  ['minced lamb', 'ground lamb'],
  ['minced meat', 'ground meat'],
  ['minced pork', 'ground pork'],
  ['minced turkey', 'ground turkey'],
  ['minced veal', 'ground veal'],
  ['omelette', 'omelet'],
  ['pak choi', 'bok choy'],
  ['pitta', 'pita'],
  ['porridge', 'oatmeal'],
  ['potato crisp', 'potato chip'],
  ['prawn', 'shrimp'],
  ['rapeseed', 'canola'],
  ['redcurrant', 'red currant'],
  ['rocket', 'arugula'],
  ['single cream', 'light cream'],
  ['skimmed', 'skim'],
  ['soya', 'soy'],
  ['spring onion', 'scallion'],
  ['swede', 'rutabaga'],
  ['sweetcorn', 'sweet corn'],
  ['tinned', 'canned'],
  ['treacle', 'molasses'],
  ['whisky', 'whiskey'],
  ['wholegrain', 'whole grain'],
  ['wholemeal', 'whole wheat'],
  ['yoghurt', 'yogurt'],
];

/** Articles, conjunctions and prepositions in English, French and German. "The" is left out because it is also "thé". */
export const STOP_WORD_TEXT = 'a an and in of on or with au aux d de des du en et l la le les avec im mit und vom';

/** Words that describe a food's ordinary state, so a name that has them is no less plain. */
export const NEUTRAL_WORD_TEXT =
  'raw fresh plain average regular whole cooked boiled flesh skin without peeled pitted prepacked all type variety commercial unspecified cru crue cuit cuite nature aliment moyen préemballé roh gekocht gebraten gegart';

/** Group names that publishers add to a food's own name, as in "Fish, haddock". */
export const GROUP_WORD_TEXT = 'fish cheese nuts seeds spices mollusks crustaceans alcoholic beverages game meat melons squash candies snacks';
