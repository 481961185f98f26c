import { formatNumber, t } from '../../i18n';

/** In the decimal units of the phone's own storage settings: "340 KB", "1.2 MB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1000);
  return kilobytes < 1000
    ? t('{{kilobytes}} KB', { kilobytes })
    : t('{{megabytes}} MB', {
        megabytes: formatNumber(Math.round(kilobytes / 100) / 10),
      });
}
