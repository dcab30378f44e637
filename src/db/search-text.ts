import { ACCESS_METHODS } from '@/domain/catalogue';
import { compactEquipmentId } from '@/domain/equipment-history';
import type { JobRecord } from '@/domain/record-types';
import { formatTagReference } from '@/domain/tag';

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;

/** Letters that Unicode does not decompose, and the punctuation that iOS substitutes. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}

/** A job matches when each term is a substring of its `createSearchText`. */
export function parseSearchTerms(searchText: string): string[] {
  return foldSearchText(searchText)
    .split(/\s+/)
    .filter((term) => term !== '');
}

export function createSearchText({ job, inspections, tag }: JobRecord): string {
  const taggedMethod = tag?.setDownSnapshot.method;
  const fields = new Set([
    job.siteLabel,
    job.clientName,
    job.siteAddress,
    ACCESS_METHODS.find((method) => method.id === job.chosenMethodId)?.name,
    ...inspections.flatMap(({ equipmentId }) => [equipmentId, compactEquipmentId(equipmentId)]),
    taggedMethod?.name,
    taggedMethod?.ownEquipment?.name,
    taggedMethod?.ownEquipment?.equipmentId,
    tag && formatTagReference(tag.id),
  ]);
  return foldSearchText([...fields].filter(Boolean).join(' '));
}
