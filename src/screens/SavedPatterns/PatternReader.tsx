import type { Project } from '@woolgather/domain/projects/records';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { PatternCredit } from '../../components/projects/PatternCredit';
import { ProjectTags } from '../../components/projects/ProjectTags';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import {
  Banner,
  Header,
  ListGroup,
  ScrollScreen,
  Section,
  Text,
} from '../../components/ui';
import {
  findStatus,
  hasUpdate,
  usePatternStatuses,
} from '../../hooks/usePatternStatuses';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import type { SavedPattern } from '../../store/savedPatternsSlice';
import { CounterBar } from './CounterBar';
import { PatternLines } from './PatternLines';
import { PatternPhotos } from './PatternPhotos';
import { TextSizeButtons } from './TextSizeButtons';
import { useSavePattern } from './useSavePattern';

/** How far down the window the bookmarked line is when the reader opens. */
const BOOKMARK_WINDOW_FRACTION = 0.4;

function UpdateBanner({
  pattern,
}: {
  pattern: SavedPattern;
}): ReactElement | null {
  const { statuses } = usePatternStatuses();
  const { getButtonProps } = useSavePattern(pattern.projectId);
  if (!hasUpdate(pattern, findStatus(statuses, pattern))) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={ArrowsClockwiseIcon}
      title={t('This pattern has changed')}
      className="mx-4 mb-2"
      action={getButtonProps(t('Update'))}
    />
  );
}

interface PatternReaderProps {
  pattern: SavedPattern;
  project: Project;
}

export function PatternReader({
  pattern,
  project,
}: PatternReaderProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const bookmarkRef = useRef<View>(null);
  const hasLayoutRef = useRef(false);

  function handleNotesLayout(): void {
    if (hasLayoutRef.current) {
      return;
    }
    hasLayoutRef.current = true;
    bookmarkRef.current?.measureInWindow((_x, y) =>
      scrollRef.current?.scrollTo({
        y: Math.max(y - windowHeight * BOOKMARK_WINDOW_FRACTION, 0),
        animated: false,
      }),
    );
  }

  const header = (
    <>
      <Header
        title={project.title}
        subtitle={t('{{username}} · saved {{date}}', {
          username: pattern.ownerUsername,
          date: formatDate(pattern.savedAt),
        })}
        actions={<TextSizeButtons />}
      />
      <UpdateBanner pattern={pattern} />
    </>
  );

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      header={header}
      footer={<CounterBar projectId={project.id} />}
    >
      <PatternPhotos photos={project.photos} />
      <ProjectTags project={project} />
      <View onLayout={handleNotesLayout}>
        <Section title={t('Pattern notes')}>
          <Text variant="caption" tone="soft">
            {project.patternNotes
              ? t('Tap a line to keep your place.')
              : t('The maker left no notes on this one.')}
          </Text>
          <PatternLines
            projectId={project.id}
            notes={project.patternNotes}
            bookmarkRef={bookmarkRef}
          />
        </Section>
      </View>
      <Section title={t('Yarn')}>
        <ListGroup>
          {project.yarns.map((yarn, index) => (
            <ProjectYarnRow key={index} yarn={yarn} />
          ))}
        </ListGroup>
      </Section>
      <PatternCredit project={project} />
    </ScrollScreen>
  );
}
