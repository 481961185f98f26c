import { CATEGORY_LABELS } from '@woolgather/domain/projects/categories';
import { CRAFT_LABELS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';
import { Tag } from '../ui';
import { formatNeedleSize } from './projectText';

interface ProjectTagsProps {
  project: Pick<
    ProjectSummary,
    'category' | 'craft' | 'difficulty' | 'needleMm' | 'totalYards'
  >;
}

export function ProjectTags({
  project: { category, craft, difficulty, needleMm, totalYards },
}: ProjectTagsProps): ReactElement {
  const formatLength = useFormatLength();
  const size = formatNeedleSize(craft, needleMm);

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {category && <Tag label={t(CATEGORY_LABELS[category].name)} />}
      <Tag label={t(CRAFT_LABELS[craft])} />
      <Tag label={t(DIFFICULTY_LABELS[difficulty])} />
      <Tag label={craft === 'crochet' ? t('Hook {{size}}', { size }) : size} />
      <Tag label={formatLength(totalYards)} />
    </View>
  );
}
