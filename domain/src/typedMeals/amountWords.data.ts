import { convertToMetric } from '../units/units.ts';

/** Units of mass and volume, with their size in g or ml. */
export const UNIT_SIZES: [pattern: string, size: number][] = [
  ['g|gr|gram(me?)?s?|ml|millilit(re|er)s?', 1],
  ['cl', 10],
  ['dl', 100],
  ['kg|kilos?|l|lit(re|er)s?', 1000],
  ['oz|ounces?', convertToMetric(1000 / 16, 'lb')],
  ['lbs?|pounds?', convertToMetric(1000, 'lb')],
  ['fl\\.? ?oz', convertToMetric(1, 'fl_oz')],
];

/** `null` is the usual size. */
export const SIZE_NAMES: [pattern: string, sizeName: string | null][] = [
  ['large|big|gro(ß|ss)e[nrs]?|grande?s?|gros(ses?)?', 'large'],
  ['small|kleine[nrs]?|petite?s?(?! (pain|pois|beurre))', 'small'],
  ['medium|mittlere[nrs]?', null],
];

/** The portions that a word can stand for, closest first. */
export const PORTION_NAMES: [pattern: string, portionNames: string[]][] = [
  ['tbsps?|tablespoons?|el|esslöffel|c[àa]s|c(\\.|uill[èe]res?)? [àa] soupe', ['tablespoon', 'tbsp']],
  ['tsps?|teaspoons?|tl|teelöffel|c[àa]c|c(\\.|uill[èe]res?)? [àa] caf[ée]', ['teaspoon', 'tsp']],
  ['slices?|scheiben?|tranches?', ['slice', 'wedge']],
  ['pieces?|stücke?|morceaux?|parts?', ['piece', 'slice', 'square', 'wedge']],
  ['servings?|portion(s|en)?', ['serving', 'portion', 'plate', 'bowl']],
  ['bowls?|schüsseln?|schalen?|bols?', ['bowl', 'plate', 'serving']],
  ['plates?|teller|assiettes?', ['plate', 'bowl', 'serving']],
  ['cups?|tassen?|tasses', ['cup', 'mug']],
  ['mugs?', ['mug', 'cup']],
  ['becher', ['pot', 'mug']],
  ['pots?|tubs?', ['pot', 'tub']],
  ['glass(es)?|glas|gläser|verres?', ['glass']],
  ['cans?|tins?|dosen?|canettes?|bo[îi]tes?', ['can', 'tin']],
  ['bottles?|flaschen?|bouteilles?', ['bottle']],
  ['handfuls?|handvoll|poign[ée]es?', ['handful']],
  ['scoops?|kugeln?|boules?', ['scoop', 'ball']],
  ['squares?|carr[ée]s?', ['square']],
  ['bars?|tafeln?|tablettes?', ['bar']],
  ['bags?|packets?|packs?|tüten?|sachets?|paquets?', ['bag', 'pack']],
  ['cloves?|zehen?|gousses?', ['clove']],
  ['splash|dash|schuss|nuage', ['splash']],
  ['pints?|pintes?', ['pint']],
  ['shots?', ['shot']],
  ['rashers?', ['rasher']],
];

/** Applied in order to the start of an item, so that its amount begins with digits. */
export const AMOUNT_REWRITES: [pattern: RegExp, replacement: string][] = [
  [/^(~ ?|(about|around|roughly|approx\.?|ca\.?|etwa|environ) )/, ''],
  [/^((some|a little|a bit of|etwas|du|des|de la|un peu de) |de l')/, ''],
  [/^((a )?half( of)?( an?)?|(eine?n? )?halbe[nrs]?|(une? )?demie?)[ -]/, '1/2 '],
  [/^(a )?quarter of( an?)? /, '1/4 '],
  [/^(small|medium|large) /, '1 $1 '],
  [/^a couple( of)? /, '2 '],
  [/^(an?|one|eine?n?|une?) /, '1 '],
  [/^(two|zwei|deux) /, '2 '],
  [/^(three|drei|trois) /, '3 '],
  [/^(four|vier|quatre) /, '4 '],
  [/^(five|fünf|cinq) /, '5 '],
  [/^(six|sechs) /, '6 '],
  [/^(seven|sieben|sept) /, '7 '],
  [/^(eight|acht|huit) /, '8 '],
  [/^(nine|neun|neuf) /, '9 '],
  [/^(ten|zehn|dix) /, '10 '],
];
