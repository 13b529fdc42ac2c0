import { AMOUNT, DATE } from './spans';

const ROW = String.raw`(?:\d\d?\.? )?${DATE}(?: ${AMOUNT}){2,}`;
const RUN_OF_ROWS = new RegExp(`(?: ${ROW}){2,}`, 'g');
const BEFORE_ROW = /(?<=[A_]|^) (?=[\dD])/g;

/** Gives a schedule's table that was flattened to one line its rows and columns back. Offsets stay as they are. */
export const withTablesRestored = (masked: string): string =>
  masked.includes('_ A')
    ? masked.replace(RUN_OF_ROWS, (rows) => rows.replace(BEFORE_ROW, '\n').replaceAll(' ', '\t'))
    : masked;
