import type { Gender, Relation } from '@astro/contract';
import type { Inquiry, Relative } from './inquiry';
import { replaceNames } from './names';

/** The relative whom a question is about, by name or else by relation, if exactly one other profile fits. */
export function relativeAskedAbout(
  { question, subject, family = [], match }: Inquiry,
  relation: Relation | null,
  gender: Gender | null,
): Relative | undefined {
  if (match) return undefined;
  const named = new Set<Relative | undefined>();
  replaceNames(
    [question],
    family.map(({ name }) => name),
    (person) => (named.add(family[person]), ''),
  );
  const isOther = ({ id }: Relative): boolean => id !== subject.id;
  const byName = family.filter((relative) => named.has(relative) && isOther(relative));
  const byRelation = family.filter(
    (relative) =>
      relative.relation === relation && (!gender || !relative.gender || relative.gender === gender),
  );
  const byGender = byRelation.filter((relative) => gender && relative.gender === gender);
  const [only, ...rest] = [byName, byGender, byRelation].find(({ length }) => length > 0) ?? [];
  return only && isOther(only) && rest.length === 0 ? only : undefined;
}
