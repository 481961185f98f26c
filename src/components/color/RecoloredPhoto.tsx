import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { RecolorQuery } from '@woolgather/domain/recolor/requests';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApi } from '../../contexts/ApiContext';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { Text } from '../ui';

interface AuthorizedImageProps {
  path: string;
  onLoad: () => void;
  onError: () => void;
}

/** An image view does not report the status of a failure, so a first failure is retried with a new token. */
function AuthorizedImage({
  path,
  onLoad,
  onError,
}: AuthorizedImageProps): ReactElement | null {
  const api = useApi();
  const { RemoteImage, serverUrl } = useDevice();
  const [token, setToken] = useState<string | null>();
  const [rejectedToken, setRejectedToken] = useState<string>();

  useEffect(() => {
    api.getAccessToken(rejectedToken).then(setToken, () => setToken(null));
  }, [api, rejectedToken]);
  useEffect(() => {
    if (token === null) {
      onError();
    }
  }, [token, onError]);

  return token ? (
    <RemoteImage
      key={token}
      uri={serverUrl + path}
      authorization={`Bearer ${token}`}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={rejectedToken ? onError : () => setRejectedToken(token)}
    />
  ) : null;
}

interface RecoloredPhotoProps extends Partial<RecolorQuery> {
  project: ProjectSummary;
  colors: string[];
  /** Replaces the photo and `children` if the project has no preview or it fails to load. */
  fallback: ReactElement;
  children?: ReactNode;
}

/** The project's cover in `colors`, filling its parent. The previous colors stay until the new ones have loaded. */
export function RecoloredPhoto({
  project: { id, cover, recolorable },
  colors,
  size = 'thumbnail',
  grayscale = false,
  fallback,
  children,
}: RecoloredPhotoProps): ReactElement {
  const connectionCount = useAppSelector(
    state => state.connection.connectionCount,
  );
  const [loadedPath, setLoadedPath] = useState('');
  const [failedAttempt, setFailedAttempt] = useState('');
  const route = `/projects/${id}/recolor`;
  const version = cover.url.split('/').at(-1);
  const path = `${route}?colors=${encodeURIComponent(colors.join())}&size=${size}&grayscale=${grayscale}&version=${version}`;
  const attempt = `${connectionCount} ${path}`;
  if (!recolorable || attempt === failedAttempt) {
    return fallback;
  }

  const paths =
    loadedPath.startsWith(route) && loadedPath !== path
      ? [loadedPath, path]
      : [path];
  return (
    <View testID="recolored-photo" className="absolute inset-0 bg-well">
      {paths.map(shownPath => (
        <AuthorizedImage
          key={shownPath}
          path={shownPath}
          onLoad={() => setLoadedPath(shownPath)}
          onError={() => setFailedAttempt(attempt)}
        />
      ))}
      {children}
    </View>
  );
}

/** Labels a recolored photo that is too small for a tag. */
export function PreviewStrip(): ReactElement {
  return (
    <View className="absolute inset-x-0 bottom-0 items-center bg-black/70">
      <Text
        variant="micro"
        weight="medium"
        tone="white"
        maxFontSizeMultiplier={1}
      >
        {t('Preview')}
      </Text>
    </View>
  );
}
