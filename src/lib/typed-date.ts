import { foldText } from '@balise/contract/text';
import { isExists } from 'date-fns/isExists';

const MONTHS =
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre'.split(' ');

type Reading =
  { date: string } | { problem: 'date_unreadable' | 'date_short_year' | 'date_impossible' };

function monthNumber(word: string): number {
  const [only, ...others] = MONTHS.filter((month) => month.startsWith(word));
  return only && others.length === 0 ? MONTHS.indexOf(only) + 1 : Number(word);
}

/** Reads `3.2.1990`, `03/02/1990`, `03021990`, `3 février 1990` and `1990-02-03` alike. */
export function readTypedDate(typed: string): Reading {
  const parts: string[] =
    foldText(typed)
      .trim()
      .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1.$2.$3')
      .replace(/^le /, '')
      .replace(/^1er/, '1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return { problem: 'date_unreadable' };

  const [dayText = '', monthText = '', yearText = ''] =
    parts[0]?.length === 4 ? parts.reverse() : parts;
  const [day, month, year] = [Number(dayText), monthNumber(monthText), Number(yearText)];
  if (Number.isNaN(day + month + year)) return { problem: 'date_unreadable' };
  // 25 may be 1925 or 2025, and both come to emergency departments.
  if (yearText.length !== 4) return { problem: 'date_short_year' };
  if (!isExists(year, month - 1, day)) return { problem: 'date_impossible' };
  return { date: [yearText, month, day].map((part) => String(part).padStart(2, '0')).join('-') };
}
