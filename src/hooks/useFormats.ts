import { createFormats, type Formats } from '../locales/formats';
import { useLedgerStore } from '../stores/ledgerStore';

let shared: Formats | undefined;

function formatsFor(currency: string, today: string): Formats {
  if (shared?.currency !== currency || shared.today !== today) shared = createFormats(currency, today);
  return shared;
}

/** The same object until the currency or the day changes, so rows that use it stay memoised. */
export const useFormats = (): Formats =>
  useLedgerStore(({ book }) => formatsFor(book.ledger.settings.currency, book.today));
