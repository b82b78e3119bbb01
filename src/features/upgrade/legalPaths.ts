export const TERMS_PATH = '/terms';
export const PRIVACY_PATH = '/settings/about';
