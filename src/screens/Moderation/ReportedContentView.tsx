import { useNavigation } from '@react-navigation/native';
import type {
  ReportedContent,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { ExpandableText } from '../../components/ExpandableText';
import { Button, Photo, SectionLabel, Touchable } from '../../components/ui';
import { t } from '../../i18n';

function ContentMedia({ photoUrls, videoUrl }: ReportedContent): ReactElement {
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

/** Shows the text as it was reported, and also as it is now if its owner has since changed it. */
export function ReportedContentView({
  content,
  reportedText,
}: Pick<ReportGroup, 'content' | 'reportedText'>): ReactElement {
  const isChanged = content?.text !== reportedText;
  return (
    <View className="gap-2 rounded-md bg-well p-3">
      <ExpandableText text={reportedText} />
      {isChanged && (
        <SectionLabel role="none">
          {content ? t('Since edited to') : t('Since deleted')}
        </SectionLabel>
      )}
      {isChanged && content && <ExpandableText text={content.text} />}
      {content && <ContentMedia {...content} />}
    </View>
  );
}
