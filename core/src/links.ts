/** The path at which the app opens a request. Pages live under `/app`, clear of the API's routes. */
export const APP_PATH = '/app';
export const requestPagePath = (requestId: string) => `${APP_PATH}/class/${requestId}`;
