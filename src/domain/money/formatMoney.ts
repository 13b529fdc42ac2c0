import { decimalsOf } from './currencies';
import { decimalMarkOf } from './parseMoney';

export function moneyFormatter(currency: string, locale: string): (cents: number) => string {
  const decimals = decimalsOf(currency);
  const format = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  return (cents) => format.format(cents / 10 ** decimals);
}

/** An amount as a form field holds it; `parseMoney` reads it back unchanged. */
export function moneyAsTyped(cents: number, currency: string, locale: string): string {
  const decimals = decimalsOf(currency);
  if (decimals === 0) return String(cents);
  const digits = String(cents).padStart(decimals + 1, '0');
  return digits.slice(0, -decimals) + decimalMarkOf(locale) + digits.slice(-decimals);
}
