import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoreSelector } from '../../redux/hooks';
import { selectBeltsById, selectStudentsById } from '../../redux/selectors';
import type { ImportChangedField, ImportRow, Student } from '../../types/api';

type StudentValues = Pick<
  Student,
  'displayName' | 'beltId' | 'stripes' | 'classesSinceLastAward' | 'active'
>;

export interface RowText {
  /** "Blue belt · 2 stripes · 7 classes" */
  describeValues(values: StudentValues): string;
  /** One line for each changed field, such as "7 classes → 9 classes". */
  describeChanges(row: ImportRow): string;
}

export function useRowText(): RowText {
  const { t } = useTranslation();
  const { formatRank } = useFormatters();
  const beltsById = useStoreSelector(selectBeltsById);
  const studentsById = useStoreSelector(selectStudentsById);

  function describeField(
    values: StudentValues,
    field: ImportChangedField,
  ): string {
    switch (field) {
      case 'name':
        return values.displayName;
      case 'rank':
        return formatRank(beltsById[values.beltId]?.name ?? '', values.stripes);
      case 'classCount':
        return t('common.classCount', { count: values.classesSinceLastAward });
      case 'active':
        return t(values.active ? 'common.active' : 'imports.inactive');
    }
  }

  function describeValues(values: StudentValues): string {
    const fields: ImportChangedField[] = values.active
      ? ['rank', 'classCount']
      : ['rank', 'classCount', 'active'];
    return fields.map(field => describeField(values, field)).join(' · ');
  }

  function describeChanges(row: ImportRow): string {
    // The snapshot lacks a student that another device added moments ago.
    const student = studentsById[row.studentId ?? ''];
    const versions = student ? [student, row] : [row];
    return row.changedFields
      .map(field =>
        versions.map(values => describeField(values, field)).join(' → '),
      )
      .join('\n');
  }

  return { describeValues, describeChanges };
}
