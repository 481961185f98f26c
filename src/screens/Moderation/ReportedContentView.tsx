import { useNavigation } from '@react-navigation/native';
import type {
  ReportedContent,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExpandableText } from '../../components/ExpandableText';
import { PatternFileRow } from '../../components/patterns/PatternFileRow';
import { Button, Photo, SectionLabel, Touchable } from '../../components/ui';
import { t } from '../../i18n';

function ContentMedia({
  photoUrls,
  videoUrl,
}: Pick<ReportedContent, 'photoUrls' | 'videoUrl'>): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {photoUrls.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {photoUrls.map((uri, index) => (
            <Touchable
              key={index}
              aria-label={t('View photo {{number}}', { number: index + 1 })}
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  uris: photoUrls,
                  initialIndex: index,
                })
              }
            >
              <Photo uri={uri} className="h-[72px] w-[72px] rounded-sm" />
            </Touchable>
          ))}
        </View>
      )}
      {videoUrl && (
        <Button
          label={t('Play video')}
          icon={PlayIcon}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('ClipViewer', { uri: videoUrl })}
        />
      )}
    </>
  );
}

/** Shows the item as it was reported, then whatever its owner has changed since. */
export function ReportedContentView({
  group,
}: {
  group: ReportGroup;
}): ReactElement {
  const { content, reportedText, reportedPhotoUrls, reportedVideoUrl } = group;
  const navigation = useNavigation();
  const editedText = content?.text === reportedText ? undefined : content?.text;
  const addedPhotoUrls =
    content?.photoUrls.filter(url => !reportedPhotoUrls.includes(url)) ?? [];
  const isChanged =
    !content || editedText !== undefined || addedPhotoUrls.length > 0;
  return (
    <View className="gap-2 rounded-md bg-well p-3">
      {reportedText ? <ExpandableText text={reportedText} /> : null}
      <ContentMedia photoUrls={reportedPhotoUrls} videoUrl={reportedVideoUrl} />
      {isChanged && (
        <SectionLabel role="none">
          {content ? t('Since edited to') : t('Since deleted')}
        </SectionLabel>
      )}
      {editedText ? <ExpandableText text={editedText} /> : null}
      <ContentMedia photoUrls={addedPhotoUrls} videoUrl={null} />
      {content?.patternFileIds.map((fileId, index) => (
        <PatternFileRow
          key={index}
          flush
          fileId={fileId}
          onPress={() => navigation.navigate('PatternReader', { fileId })}
        />
      ))}
    </View>
  );
}
