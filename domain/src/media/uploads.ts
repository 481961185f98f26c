/** The error's `fields` name the URLs that are not among the caller's stored uploads. The app uploads those files again. */
export const UPLOAD_EXPIRED_CODE = 'upload_expired';
