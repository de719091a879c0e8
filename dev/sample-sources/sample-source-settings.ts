export const SAMPLE_SOURCE_PATH = '/sample-sources';
export const SAMPLE_SOURCE_LOGIN = { username: 'reader', password: 'sample-password' };
