/** The field error for a URL that is not one of the caller's stored uploads. The app then uploads the file again. */
export const MISSING_UPLOAD_MESSAGE = 'This upload has expired. Add it again';
