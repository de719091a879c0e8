function computeIsbn13CheckDigit(digits: string): number {
  const sum = [...digits.slice(0, 12)].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return (10 - (sum % 10)) % 10;
}

/** Returns the ISBN-13 for an ISBN of either length, or undefined when the checksum is wrong. */
export function normalizeIsbn(text: string): string | undefined {
  const digits = text.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
  if (/^97[89]\d{10}$/.test(digits)) {
    return computeIsbn13CheckDigit(digits) === Number(digits[12]) ? digits : undefined;
  }
  if (!/^\d{9}[\dX]$/.test(digits) || /^(\d)\1+$/.test(digits)) return undefined;
  const sum = [...digits].reduce(
    (total, digit, index) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - index),
    0,
  );
  const prefixed = `978${digits.slice(0, 9)}`;
  return sum % 11 === 0 ? `${prefixed}${computeIsbn13CheckDigit(prefixed)}` : undefined;
}
