import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id that a form saves under. A new record gets its id at once, so saving twice cannot add it twice. */
export const useRecordId = (id: string | undefined): string => useState(() => id ?? randomUUID())[0];
