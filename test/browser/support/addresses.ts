export const API_PORT = process.env.TEST_API_PORT ?? '8090';
export const APP_PORT = process.env.TEST_APP_PORT ?? '8091';
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;
