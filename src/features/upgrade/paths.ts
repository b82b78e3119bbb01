export const TERMS_PATH = '/terms';
export const PRIVACY_PATH = '/settings/about';
export const CUSTOM_ACCENT_PATH = '/settings/accent';
