/** The app's pages live under this path, so that none clashes with a route of the API. */
export const APP_PATH = '/app';
export const requestPagePath = (requestId: string) => `${APP_PATH}/class/${requestId}`;
export const batchPagePath = (batchId: string) => `${APP_PATH}/batch/${batchId}`;
export const REVIEW_PAGE_PATH = `${APP_PATH}/review`;
