const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+) )?(\d+) ?[/⁄] ?([1-9]\d*)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/;

function normalizeSeparators(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/’/g, "'");
}

function removeGrouping(text: string, locale: string): string {
  const separator =
    normalizeSeparators((1_000_000).toLocaleString(locale)).match(
      /[., ']/,
    )?.[0] ?? ',';
  const groupedPattern = new RegExp(
    `^[1-9]\\d{0,2}([${separator}]\\d{3})+([^\\d${separator}]\\d*)?$`,
  );
  return groupedPattern.test(text) ? text.split(separator).join('') : text;
}

/**
 * Parses a non-negative number as people type it: with a decimal point or comma,
 * as a fraction, or grouped as `locale` groups. Returns `null` for anything else.
 */
export function parseDecimal(input: string, locale: string): number | null {
  const text = normalizeSeparators(
    input.replace(
      FRACTION_GLYPH_PATTERN,
      glyph => ` ${glyph.normalize('NFKC')}`,
    ),
  ).trim();

  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, integerPart = '0', numerator, denominator] = fraction;
    return Number(integerPart) + Number(numerator) / Number(denominator);
  }

  const ungroupedText = removeGrouping(text, locale);
  return DECIMAL_PATTERN.test(ungroupedText)
    ? Number(ungroupedText.replace(',', '.'))
    : null;
}
