import { phrases } from '../wording';

/** A plain way of saying something urgent. It is present when every one of its patterns matches. */
export type Sign = readonly RegExp[];

export const sign = (...lists: string[]): Sign => lists.map((list) => phrases(list));

export const SELF = '(myself|my self|himself|herself|them ?sel(f|ves))';
