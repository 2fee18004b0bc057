import packageDescription from '../../package.json';

export const APP_VERSION = packageDescription.version;
