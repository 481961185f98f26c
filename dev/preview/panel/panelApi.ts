import { createAxiosApi } from '../../../src/services/axiosApi';
import { apiUrl } from '../apiUrl';

/** A guest's connection, outside the app's frame and so unaffected by airplane mode. */
export const panelApi = createAxiosApi({ baseUrl: apiUrl });
